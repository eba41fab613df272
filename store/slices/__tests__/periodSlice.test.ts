import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import { selectUncheckedItems } from '@/store/selectors';
import {
  createServicesAt,
  launchStore,
  readStoredTable,
} from '@/test/createTestStore';

const PERIODS = createPeriods('2026-12-16', [28, 28]);
const TABLES = { profile: createProfile(), periods: PERIODS };

it('stores a new entry under an unused id', async () => {
  const services = createServicesAt();
  const { getState } = await launchStore(services, TABLES);

  await getState().savePeriod({ startDate: '2027-01-10' });
  await getState().flushWrites();

  expect(readStoredTable(services, 'periods')).toEqual([
    ...PERIODS,
    { id: 4, startDate: '2027-01-10', endDate: null },
  ]);
});

it('adds one entry when the same draft is saved twice at once', async () => {
  const { getState } = await launchStore(createServicesAt(), TABLES);
  const draft = { startDate: '2027-01-10' };

  await Promise.all([
    getState().savePeriod(draft),
    getState().savePeriod(draft),
  ]);

  expect(getState().tables.periods).toHaveLength(4);
});

it('refuses to save over an unreadable table', async () => {
  const services = createServicesAt();
  services.storage.unreadableKeys.add(getTableKey('periods'));
  const { getState } = await launchStore(services, TABLES);

  const entry = await getState().savePeriod({ startDate: '2027-01-10' });
  await getState().flushWrites();

  expect(entry).toBeNull();
  expect(readStoredTable(services, 'periods')).toEqual(PERIODS);
});

it('keeps the reminder answered when the latest start is corrected', async () => {
  const { getState } = await launchStore(createServicesAt(), TABLES);
  await getState().answerSupplyReminder('enough');

  await getState().savePeriod({ ...PERIODS[2], startDate: '2026-12-15' });

  expect(getState().tables.settings.answeredCycleStart).toBe('2026-12-15');
});

it.each([
  ['checked', { checked: true }],
  ['skipped', { checked: false, skipped: true }],
])('needMore lists %s pads for shopping', async (_name, fields) => {
  const { getState } = await launchStore(createServicesAt(), {
    ...TABLES,
    itemStates: [{ itemId: 'sanitary-pads', ...fields }],
  });

  await getState().answerSupplyReminder('needMore');

  expect(selectUncheckedItems(getState()).map(({ id }) => id)).toContain(
    'sanitary-pads'
  );
});

it('enough leaves the pads checked', async () => {
  const itemStates = [{ itemId: 'sanitary-pads', checked: true }];
  const { getState } = await launchStore(createServicesAt(), {
    ...TABLES,
    itemStates,
  });

  await getState().answerSupplyReminder('enough');

  expect(getState().tables.itemStates).toEqual(itemStates);
});
