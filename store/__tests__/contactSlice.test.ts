import { createContacts } from '@/dev/scenarios/emergencyScenarios';
import {
  createServicesAt,
  launchStore,
  readStoredTable,
} from '@/test/createTestStore';

import { getTableKey } from '../persistence/storageKeys';

const DRAFT = { name: ' Ken ', phone: '０８０−１２３４−５６７８' };

it('stores a trimmed name and a normalised number', async () => {
  const services = createServicesAt();
  const store = await launchStore(services);

  await store.getState().saveContact(DRAFT);
  await store.getState().flushWrites();

  expect(readStoredTable(services, 'contacts')).toEqual([
    { id: 1, name: 'Ken', phone: '08012345678' },
  ]);
});

it('refuses an eleventh contact but allows an edit', async () => {
  const store = await launchStore(createServicesAt(), {
    contacts: createContacts(10),
  });

  expect(await store.getState().saveContact(DRAFT)).toBe(false);
  expect(await store.getState().saveContact({ ...DRAFT, id: 4 })).toBe(true);
  expect(store.getState().tables.contacts).toHaveLength(10);
});

it('adds one contact for two concurrent saves', async () => {
  const store = await launchStore(createServicesAt());
  const { saveContact } = store.getState();

  await Promise.all([saveContact(DRAFT), saveContact(DRAFT)]);

  expect(store.getState().tables.contacts).toHaveLength(1);
});

it('checks for a duplicate against contacts whose first read failed', async () => {
  const services = createServicesAt();
  services.storage.unreadableKeys.add(getTableKey('contacts'));
  const contacts = [{ id: 1, name: 'Mum', phone: '+818012345678' }];
  const store = await launchStore(services, { contacts });
  services.storage.unreadableKeys.clear();

  expect(await store.getState().saveContact(DRAFT)).toBe(false);
  expect(store.getState().tables.contacts).toEqual(contacts);
});
