import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useStoreApi } from '@/contexts/StoreContext';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import type { Contact } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

interface DeleteContactDialogProps {
  contact: Contact;
  onDismiss: () => void;
}

export function DeleteContactDialog({
  contact: { id, name, phone },
  onDismiss,
}: DeleteContactDialogProps): ReactElement {
  const { t } = useTranslation();
  const store = useStoreApi();

  function deleteContact(): void {
    void store.getState().deleteContact(id);
    onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('contacts.deleteTitle', { name })}
      message={t('contacts.deleteMessage', { phone: formatPhoneNumber(phone) })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={deleteContact}
      onDismiss={onDismiss}
    />
  );
}
