import { useState } from 'react';
import type { ReactElement } from 'react';

import { Fab } from '@/components/Fab';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { useAppStore } from '@/contexts/StoreContext';
import { isContactListFull } from '@/domain/contacts';
import { LIMITS } from '@/domain/limits';
import type { Contact } from '@/domain/tables';
import { useDeferredSlice } from '@/hooks/useDeferredSlice';
import { useTranslation } from '@/hooks/useTranslation';

import { ContactRow } from './components/ContactRow';
import { NoContactsCard } from './components/NoContactsCard';
import { ContactDialog } from './modals/ContactDialog';
import { DeleteContactDialog } from './modals/DeleteContactDialog';

const INITIAL_ROW_COUNT = 5;

type OpenDialog =
  { type: 'form'; contact?: Contact } | { type: 'delete'; contact: Contact };

interface ContactsScreenProps {
  route: { params: { isAdding: boolean } | undefined };
}

export function ContactsScreen({ route }: ContactsScreenProps): ReactElement {
  const { t } = useTranslation();
  const contacts = useAppStore(state => state.tables.contacts);
  const mountedContacts = useDeferredSlice(contacts, INITIAL_ROW_COUNT);
  const [dialog, setDialog] = useState<OpenDialog | null>(
    route.params?.isAdding ? { type: 'form' } : null
  );
  const max = LIMITS.contactCount;
  const hasContacts = contacts.length > 0;
  const isFull = isContactListFull(contacts);
  const hasFab = hasContacts && !isFull;
  const openForm = (): void => setDialog({ type: 'form' });
  const closeDialog = (): void => setDialog(null);
  return (
    <Screen
      header={
        <BandHeader
          title={t('contacts.title')}
          subtitle={
            hasContacts
              ? t('contacts.count', { contactCount: contacts.length, max })
              : undefined
          }
          hasBackButton
        />
      }
      fab={
        hasFab && (
          <Fab
            icon="account-plus"
            label={t('contacts.add')}
            onPress={openForm}
          />
        )
      }
    >
      <ScrollContent hasFab={hasFab}>
        <TiltedBand />
        {isFull && <Notice tone="accent" text={t('contacts.full', { max })} />}
        {hasContacts ? (
          <>
            <ListCard>
              {mountedContacts.map(contact => (
                <ContactRow
                  key={contact.id}
                  contact={contact}
                  onEdit={() => setDialog({ type: 'form', contact })}
                  onDelete={() => setDialog({ type: 'delete', contact })}
                />
              ))}
            </ListCard>
            <Notice icon="message-text-outline" text={t('contacts.usage')} />
          </>
        ) : (
          <NoContactsCard onAdd={openForm} />
        )}
      </ScrollContent>
      {dialog?.type === 'form' && (
        <ContactDialog contact={dialog.contact} onDismiss={closeDialog} />
      )}
      {dialog?.type === 'delete' && (
        <DeleteContactDialog contact={dialog.contact} onDismiss={closeDialog} />
      )}
    </Screen>
  );
}
