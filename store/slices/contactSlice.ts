import { canSaveContact, upsertContact } from '@/domain/contacts';
import type { ContactDraft } from '@/domain/contacts';

import type { SliceContext } from '../AppState';
import { createAfterShakingSlice } from './afterShakingSlice';
import type { AfterShakingSlice } from './afterShakingSlice';

export interface ContactSlice extends AfterShakingSlice {
  /** Resolves to false for a duplicate number, a full list or a refused change. */
  saveContact(draft: ContactDraft): Promise<boolean>;
  deleteContact(contactId: number): Promise<boolean>;
}

export function createContactSlice(context: SliceContext): ContactSlice {
  const { get } = context;
  return {
    ...createAfterShakingSlice(context),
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
