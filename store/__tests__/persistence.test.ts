import { createCheckedStates, createProfile } from '@/dev/scenarios/sampleData';
import { seedTables } from '@/dev/scenarios/seedTables';
import {
  createServicesAt,
  launchStore,
  readStoredTable,
} from '@/test/createTestStore';

import { createAppStore } from '../createAppStore';

const ITEM_STATES_KEY = 'sonaneko:itemStates';
const profile = createProfile();
const itemStates = createCheckedStates(profile, 12, '2027-01-09');

async function checkItem(store, itemId) {
  const isApplied = await store.getState().setItemChecked(itemId, true);
  await store.getState().flushWrites();
  return isApplied;
}

it('writes nothing on a fresh install', async () => {
  const services = createServicesAt();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await launchStore(services);

  expect(setItem).not.toHaveBeenCalled();
});

it('stores the schema version with the first change', async () => {
  const services = createServicesAt();

  await launchStore(services, { profile });

  expect(services.storage.backend.getItem('sonaneko:schemaVersion')).toBe('1');
});

it('applies a change made before hydration on top of the stored rows', async () => {
  const services = createServicesAt();
  seedTables(services.storage.backend, { profile, itemStates });

  await checkItem(createAppStore(services), 'radio');

  expect(readStoredTable(services, 'itemStates')).toHaveLength(13);
});

it('preserves rows with unknown item ids', async () => {
  const services = createServicesAt();
  const unknownState = { itemId: 'from-another-version', checked: true };
  const store = await launchStore(services, {
    profile,
    itemStates: [unknownState],
  });

  await checkItem(store, 'radio');

  expect(readStoredTable(services, 'itemStates')).toContainEqual(unknownState);
});

describe('after a failed read', () => {
  async function launchWithUnreadableKey(key) {
    const services = createServicesAt();
    services.storage.unreadableKeys.add(key);
    return {
      services,
      store: await launchStore(services, { profile, itemStates }),
    };
  }

  it('retries the read before a change', async () => {
    const { services, store } = await launchWithUnreadableKey(ITEM_STATES_KEY);
    services.storage.unreadableKeys.clear();

    await checkItem(store, 'radio');

    expect(readStoredTable(services, 'itemStates')).toHaveLength(13);
  });

  it('refuses the change when the read fails again', async () => {
    const { services, store } = await launchWithUnreadableKey(ITEM_STATES_KEY);

    expect(await checkItem(store, 'radio')).toBe(false);
    expect(readStoredTable(services, 'itemStates')).toEqual(itemStates);
  });

  it('stores no suggestion computed from defaults', async () => {
    const { services } = await launchWithUnreadableKey(ITEM_STATES_KEY);

    expect(readStoredTable(services, 'dailySuggestion')).toBeNull();
  });

  it('accepts a change to an unrelated table', async () => {
    const { store } = await launchWithUnreadableKey('sonaneko:periods');

    expect(await checkItem(store, 'radio')).toBe(true);
  });
});

describe('with invalid content', () => {
  async function launchWithContent(json, remainingWriteCount = Infinity) {
    const services = createServicesAt();
    services.storage.backend.setItem(ITEM_STATES_KEY, json);
    services.storage.remainingWriteCount = remainingWriteCount;
    return {
      backend: services.storage.backend,
      state: (await launchStore(services, { profile })).getState(),
    };
  }

  it.each(['[{"itemId":', '{}', 'null', '[null]'])(
    'copies %s to the corrupt key',
    async json => {
      const { backend } = await launchWithContent(json);

      expect(backend.getItem(`${ITEM_STATES_KEY}:corrupt`)).toBe(json);
    }
  );

  it('keeps the valid rows beside an invalid one', async () => {
    const { state } = await launchWithContent(
      JSON.stringify([...itemStates, { itemId: 'radio', checked: 'true' }])
    );

    expect(state).toMatchObject({
      tables: { itemStates },
      hasCorruptData: true,
    });
  });

  it('treats the table as unreadable when the copy fails', async () => {
    const { state } = await launchWithContent('[{"itemId":', 0);

    expect(state.unreadableTables).toEqual(['itemStates']);
  });
});

describe('after a failed write', () => {
  async function failOneCheck() {
    const services = createServicesAt();
    const store = await launchStore(services, { profile, itemStates });
    services.storage.remainingWriteCount = 0;
    await checkItem(store, 'radio');
    return { services, store };
  }

  it('keeps the change in memory and reports the error', async () => {
    const { store } = await failOneCheck();

    expect(store.getState().tables.itemStates).toHaveLength(13);
    expect(store.getState().hasWriteError).toBe(true);
  });

  it('stores the change on the next attempt', async () => {
    const { services, store } = await failOneCheck();
    services.storage.remainingWriteCount = Infinity;

    await store.getState().flushWrites();

    expect(readStoredTable(services, 'itemStates')).toHaveLength(13);
  });
});
