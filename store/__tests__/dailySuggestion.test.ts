import { createCheckedStates, createProfile } from '@/dev/scenarios/sampleData';
import {
  createServicesAt,
  launchStore,
  readStoredTable,
  setClock,
} from '@/test/createTestStore';

const STREAK = { current: 3, best: 3, lastCompletedDate: '2027-01-09' };

async function launchWithTables(tables = {}) {
  const services = createServicesAt('2027-01-10T10:00');
  const store = await launchStore(services, {
    profile: createProfile(),
    streak: STREAK,
    ...tables,
  });
  return {
    services,
    actions: store.getState(),
    getTables: () => store.getState().tables,
  };
}

it("stores today's suggestion at launch", async () => {
  const { services } = await launchWithTables();

  expect(readStoredTable(services, 'dailySuggestion')).toEqual({
    date: '2027-01-10',
    itemId: 'pet-food',
    completed: false,
  });
});

it('gives no credit for another item', async () => {
  const { actions, getTables } = await launchWithTables();

  await actions.setItemChecked('whistle', true);

  expect(getTables().streak).toEqual(STREAK);
});

it("keeps the day's credit after an uncheck, and adds none for a second check", async () => {
  const { actions, getTables } = await launchWithTables();

  for (const checked of [true, false, true])
    await actions.setItemChecked('pet-food', checked);

  expect(getTables().streak.current).toBe(4);
});

it('keeps the suggestion when a profile edit reorders the plan', async () => {
  const { actions, getTables } = await launchWithTables();

  await actions.saveProfile(createProfile({ household: ['pets', 'pregnant'] }));

  expect(getTables().dailySuggestion.itemId).toBe('pet-food');
});

it('replaces a suggestion that stops being applicable, and keeps the checks', async () => {
  const itemStates = [{ itemId: 'pet-id-tag', checked: true }];
  const { actions, getTables } = await launchWithTables({ itemStates });

  await actions.saveProfile(createProfile({ household: ['alone'] }));

  expect(getTables()).toMatchObject({
    dailySuggestion: { itemId: 'sanitary-pads' },
    itemStates,
  });
});

it('replaces a skipped suggestion', async () => {
  const { actions, getTables } = await launchWithTables();

  await actions.updateItem('pet-food', { skipped: true });

  expect(getTables().dailySuggestion.itemId).toBe('pet-id-tag');
});

it('creates an incomplete suggestion on the next day', async () => {
  const { services, actions, getTables } = await launchWithTables();
  await actions.setItemChecked('pet-food', true);

  setClock(services, '2027-01-11T00:01');
  await actions.refreshTables();

  expect(getTables().dailySuggestion).toEqual({
    date: '2027-01-11',
    itemId: 'pet-id-tag',
    completed: false,
  });
});

it('credits the new day for a check just after midnight', async () => {
  const { services, actions, getTables } = await launchWithTables();

  setClock(services, '2027-01-11T00:00:01');
  await actions.setItemChecked('pet-food', true);

  expect(getTables().streak).toMatchObject({
    current: 1,
    lastCompletedDate: '2027-01-11',
  });
});

it('gives no second credit after westward travel', async () => {
  const streak = { current: 5, best: 5, lastCompletedDate: '2027-01-11' };
  const { actions, getTables } = await launchWithTables({ streak });

  await actions.setItemChecked('pet-food', true);

  expect(getTables().streak).toEqual(streak);
});

it('gives no credit when Undo restores an earlier check', async () => {
  const itemStates = createCheckedStates(
    createProfile(),
    Infinity,
    '2027-01-09'
  );
  const { actions, getTables } = await launchWithTables({ itemStates });
  await actions.setItemChecked('pet-food', false);

  await actions.updateItem('pet-food', {
    checked: true,
    checkedAt: itemStates[0].checkedAt,
  });

  expect(getTables().streak).toEqual(STREAK);
});

it.each([1, 2])(
  'keeps the credit when the app is killed after %i of 3 writes',
  async writeCount => {
    const { services, actions } = await launchWithTables();
    services.storage.remainingWriteCount = writeCount;
    await actions.setItemChecked('pet-food', true);
    await actions.flushWrites();

    const store = await launchStore(
      createServicesAt('2027-01-10T11:00', services.storage.backend)
    );

    expect(store.getState().tables).toMatchObject({
      streak: { current: 4 },
      dailySuggestion: { completed: true },
    });
  }
);
