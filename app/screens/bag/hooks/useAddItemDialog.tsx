import { useState } from 'react';
import type { ReactElement } from 'react';

import { CustomItemDialog } from '@/components/items/CustomItemDialog';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/hooks/useTranslation';
import { selectIsCustomItemLimitReached } from '@/store/selectors';

interface AddItemDialog {
  addItemDialog: ReactElement | null;
  /** Shows a message in place of the dialog when the item limit is reached. */
  openAddItemDialog: () => void;
}

export function useAddItemDialog(initialName: string): AddItemDialog {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isFull = useAppStore(selectIsCustomItemLimitReached);
  const [isOpen, setIsOpen] = useState(false);
  return {
    addItemDialog: isOpen ? (
      <CustomItemDialog
        initialName={initialName}
        onDismiss={() => setIsOpen(false)}
      />
    ) : null,
    openAddItemDialog: () => {
      if (isFull)
        showSnackbar({
          text: t('customItem.full', { max: LIMITS.customItemCount }),
        });
      else setIsOpen(true);
    },
  };
}
