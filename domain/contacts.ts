import { LIMITS } from './limits';
import { isSamePhoneNumber, normalizePhoneNumber } from './phoneNumbers';
import { getNextRowId } from './tables';
import type { Contact } from './tables';

/** The form's raw input. A draft without `id` is a new contact. */
export type ContactDraft = Omit<Contact, 'id'> & { id?: number };

export function findDuplicateContact(
  contacts: readonly Contact[],
  draft: ContactDraft
): Contact | undefined {
  return contacts.find(
    ({ id, phone }) => id !== draft.id && isSamePhoneNumber(phone, draft.phone)
  );
}

export function isContactListFull(contacts: readonly Contact[]): boolean {
  return contacts.length >= LIMITS.contactCount;
}

export function canSaveContact(
  contacts: readonly Contact[],
  draft: ContactDraft
): boolean {
  if (draft.id === undefined && isContactListFull(contacts)) return false;
  return !findDuplicateContact(contacts, draft);
}

/** Returns `contacts` with the normalised `draft` appended or replaced. */
export function upsertContact(
  contacts: readonly Contact[],
  draft: ContactDraft
): Contact[] {
  const saved = {
    id: draft.id ?? getNextRowId(contacts),
    name: draft.name.trim(),
    phone: normalizePhoneNumber(draft.phone),
  };
  return draft.id === undefined
    ? [...contacts, saved]
    : contacts.map(contact => (contact.id === saved.id ? saved : contact));
}
