import { useState } from 'react';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { findDuplicateContact } from '@/domain/contacts';
import { LIMITS } from '@/domain/limits';
import {
  MAX_PHONE_DIGITS,
  MIN_PHONE_DIGITS,
  formatPhoneNumber,
  validatePhoneNumber,
} from '@/domain/phoneNumbers';
import type { Contact } from '@/domain/tables';
import { validateText } from '@/domain/text';
import { useTranslation } from '@/hooks/useTranslation';

interface ContactDialogProps {
  /** The contact to edit; omit it to add one. */
  contact?: Contact;
  onDismiss: () => void;
}

export function ContactDialog({
  contact,
  onDismiss,
}: ContactDialogProps): ReactElement {
  const { t } = useTranslation();
  const { locationProvider } = useServices();
  const showSnackbar = useShowSnackbar();
  const contacts = useAppStore(state => state.tables.contacts);
  const saveContact = useAppStore(state => state.saveContact);
  const initialName = contact?.name ?? '';
  const initialPhone = formatPhoneNumber(contact?.phone ?? '');
  const [name, setName] = useState(initialName);
  const [phone, setPhone] = useState(initialPhone);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const draft = { id: contact?.id, name, phone };
  const isDirty = name !== initialName || phone !== initialPhone;
  const isFirstContact = contacts.length === 0;

  function getNameError(): string | null {
    const error = validateText(name, LIMITS.contactNameLength);
    if (error === 'empty') return t('contacts.emptyName');
    return error && t('common.tooLong', { max: LIMITS.contactNameLength });
  }

  function getPhoneError(): string | null {
    const error = validatePhoneNumber(phone);
    if (error)
      return t(`contacts.phoneErrors.${error}`, {
        min: MIN_PHONE_DIGITS,
        max: MAX_PHONE_DIGITS,
      });
    const duplicate = findDuplicateContact(contacts, draft);
    if (!duplicate) return null;
    return t('contacts.phoneErrors.duplicate', { name: duplicate.name });
  }

  async function submitForm(): Promise<void> {
    // Hidden during the save, when the new row would match the draft as a duplicate.
    setAreErrorsShown(false);
    if (getNameError() || getPhoneError() || !(await saveContact(draft))) {
      setAreErrorsShown(true);
      return;
    }
    onDismiss();
    showSnackbar({ text: t('contacts.saved', { name: name.trim() }) });
    // Asking now leaves no prompt for the emergency.
    if (isFirstContact) void locationProvider.requestPermission();
  }

  return (
    <ConfirmDialog
      title={t(contact ? 'contacts.editTitle' : 'contacts.add')}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={isDirty}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('contacts.name')}
        error={areErrorsShown ? getNameError() : null}
        autoCapitalize="words"
        autoComplete="off"
        value={name}
        onChangeText={setName}
      />
      <TextField
        label={t('contacts.phone')}
        hint={t('contacts.phoneHint')}
        error={areErrorsShown ? getPhoneError() : null}
        inputMode="tel"
        autoComplete="off"
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={submitForm}
      />
      {isFirstContact && (
        <Notice icon="map-marker" text={t('contacts.locationPrompt')} />
      )}
    </ConfirmDialog>
  );
}
