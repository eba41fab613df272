import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Set when `children` hold a form. */
  hasInput?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

function BaseConfirmDialog({
  message,
  confirmLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        label={t('common.cancel')}
        variant="text"
        isSmall
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        disabled={isBusy}
        onPress={dialogProps.onDismiss}
      />
      <Button
        testID="dialog-confirm-button"
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isSmall
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
    </>
  );
  return (
    <AppDialog {...dialogProps} actions={actions}>
      {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
      {children}
    </AppDialog>
  );
}

export function ConfirmDialog({
  isDirty = false,
  ...props
}: ConfirmDialogProps & {
  /** Set while the form differs from its initial values, so that a dismissal asks first. */
  isDirty?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isDiscardPending, setIsDiscardPending] = useState(false);
  // Both branches return the same element type, so that one native Modal stays mounted.
  if (isDiscardPending) {
    return (
      <BaseConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={props.onDismiss}
        onDismiss={() => setIsDiscardPending(false)}
      />
    );
  }
  return (
    <BaseConfirmDialog
      {...props}
      onDismiss={isDirty ? () => setIsDiscardPending(true) : props.onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  confirmButton: { paddingHorizontal: 22, flexShrink: 1 },
});
