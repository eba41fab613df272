import { useState } from 'react';
import type { ReactElement } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../Button';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { CustomItemDialog } from './CustomItemDialog';

/** The Edit and Delete buttons of a custom item, with their dialogs. */
export function CustomItemActions({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const item = useAppStore(state =>
    state.tables.customItems.find(({ id }) => id === itemId)
  );
  const deleteCustomItem = useAppStore(state => state.deleteCustomItem);
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  if (!item) return null;

  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <Button
        label={t('common.edit')}
        icon="pencil"
        variant="tonal"
        isSmall
        onPress={() => setDialog('edit')}
      />
      <Button
        label={t('common.delete')}
        icon="delete-outline"
        variant="destructive"
        isSmall
        onPress={() => setDialog('delete')}
      />
      {dialog === 'edit' && (
        <CustomItemDialog item={item} onDismiss={closeDialog} />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('customItem.deleteTitle', { item: item.name })}
          message={t('customItem.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            closeDialog();
            void deleteCustomItem(itemId);
          }}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
