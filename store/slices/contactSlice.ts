import { canSaveContact, upsertContact } from '@/domain/contacts';
import type { ContactDraft } from '@/domain/contacts';

import type { SliceContext } from '../AppState';

export interface ContactSlice {
  /** Resolves to false for a duplicate number, a full list or a refused change. */
  saveContact(draft: ContactDraft): Promise<boolean>;
  deleteContact(contactId: number): Promise<boolean>;
}

export function createContactSlice({ get }: SliceContext): ContactSlice {
  return {
    saveContact: async draft => {
      // applyChange may first re-read the table, so the check runs inside it.
      let isAllowed = false;
      const isApplied = await get().applyChange(({ contacts }) => {
        isAllowed = canSaveContact(contacts, draft);
        return isAllowed ? { contacts: upsertContact(contacts, draft) } : {};
      });
      return isAllowed && isApplied;
    },
    deleteContact: contactId =>
      get().applyChange(({ contacts }) => ({
        contacts: contacts.filter(({ id }) => id !== contactId),
      })),
  };
}
