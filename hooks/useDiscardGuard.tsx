import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';

import { useTranslation } from './useTranslation';

interface DiscardGuard {
  discardDialog: ReactElement | null;
  /** Returns to the previous screen without asking. */
  leaveAfterSave: () => void;
}

/** Asks for confirmation before the screen is left with unsaved input. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  text: { title: string; message: string }
): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasUnsavedInput && !isSaved, ({ data }) =>
    setBlockedAction(data.action)
  );
  // goBack must follow the render that disables usePreventRemove. If the save
  // opened another screen, it waits until this one has the focus again.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isFocused, isSaved, navigation]);

  return {
    leaveAfterSave: () => setIsSaved(true),
    discardDialog: blockedAction && (
      <ConfirmDialog
        {...text}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
