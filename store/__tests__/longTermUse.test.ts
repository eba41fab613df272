import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  oneof,
  record,
  subarray,
} from 'fast-check';

import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { createProfile } from '@/dev/scenarios/sampleData';
import { addLocalDays } from '@/domain/dates';
import { planNotifications } from '@/domain/notifications';
import { WORRIES } from '@/domain/tables';
import {
  createServicesAt,
  launchStore,
  setClock,
} from '@/test/createTestStore';

import { selectProgress, selectRequiredItems } from '../selectors';

const START_DATE = '2027-01-10';
const DAY_COUNT = 730;
const ANSWER_BY_TAG = {
  pregnancy: 'pregnant',
  child: 'children',
  care: 'parents',
  pet: 'pets',
};

const itemId = constantFrom(...BUNDLED_ITEMS.map(item => item.id));
const createCommand = (type, fields = {}) =>
  record({ type: constant(type), ...fields });
const command = oneof(
  { weight: 5, arbitrary: createCommand('checkDailyItem') },
  { weight: 4, arbitrary: createCommand('check', { itemId }) },
  createCommand('uncheck', { itemId }),
  createCommand('toggleSkip', { itemId }),
  createCommand('setExpiry', {
    itemId,
    dayCount: integer({ min: -5, max: 200 }),
  }),
  createCommand('editProfile', {
    household: subarray(
      ['partner', 'children', 'parents', 'pets', 'pregnant'],
      { minLength: 1 }
    ),
    topWorry: constantFrom(...WORRIES),
    reminderTime: constantFrom('07:30', '20:00'),
  }),
  createCommand('failWrites', {
    remainingWriteCount: integer({ min: 0, max: 3 }),
  }),
  createCommand('restart')
);
// An empty list of commands is a missed day.
const days = array(array(command, { maxLength: 2 }), {
  minLength: DAY_COUNT,
  maxLength: DAY_COUNT,
});

/** Runs commands against the store and against a model of plain sets. */
async function createSimulation() {
  const services = createServicesAt(`${START_DATE}T10:00`);
  const model = {
    checkedIds: new Set(),
    skippedIds: new Set(),
    household: createProfile().household,
  };
  let store = await launchStore(services, { profile: createProfile() });
  const getState = () => store.getState();

  function setChecked(id, isChecked) {
    model.checkedIds[isChecked ? 'add' : 'delete'](id);
    return getState().setItemChecked(id, isChecked);
  }

  const handlers = {
    checkDailyItem: () => {
      const suggestion = getState().tables.dailySuggestion;
      return suggestion && setChecked(suggestion.itemId, true);
    },
    check: ({ itemId: id }) => setChecked(id, true),
    uncheck: ({ itemId: id }) => setChecked(id, false),
    toggleSkip: ({ itemId: id }) => {
      const skipped = !model.skippedIds.delete(id);
      if (skipped) model.skippedIds.add(id);
      return getState().updateItem(id, { skipped });
    },
    setExpiry: ({ itemId: id, dayCount }) =>
      getState().updateItem(id, {
        expiry: addLocalDays(getState().today, dayCount),
      }),
    editProfile: ({ household, topWorry, reminderTime }) => {
      model.household = household;
      return getState().saveProfile(
        createProfile({ household, topWorry, reminderTime })
      );
    },
    failWrites: ({ remainingWriteCount }) =>
      (services.storage.remainingWriteCount = remainingWriteCount),
    // Storage recovers first, and the store's retry must save what had failed.
    restart: async () => {
      services.storage.remainingWriteCount = Infinity;
      await getState().flushWrites();
      store = await launchStore(services);
    },
  };
  return {
    services,
    model,
    getState,
    runCommand: next => handlers[next.type](next),
  };
}

function expectModelToMatch({ model, getState }) {
  const checkedIds = getState()
    .tables.itemStates.filter(state => state.checked)
    .map(state => state.itemId);
  expect(checkedIds.sort()).toEqual([...model.checkedIds].sort());

  const rows = BUNDLED_ITEMS.filter(
    ({ id, tags }) =>
      !model.skippedIds.has(id) &&
      (tags.length === 0 ||
        tags.some(tag => model.household.includes(ANSWER_BY_TAG[tag])))
  );
  expect(selectProgress(getState())).toMatchObject({
    totalCount: rows.length,
    checkedCount: rows.filter(({ id }) => model.checkedIds.has(id)).length,
  });
}

function expectNotificationsToMatchPlan({ services, getState }) {
  const formatAll = notifications =>
    notifications.map(({ id, date }) => `${id} ${date.getTime()}`).sort();
  const planned = planNotifications(
    getState().tables,
    selectRequiredItems(getState()),
    services.clock.getNow()
  );

  expect(formatAll(services.notifier.scheduledNotifications)).toEqual(
    formatAll(planned)
  );
}

it('keeps checks, progress, streak and notifications consistent over two years', async () => {
  await assert(
    asyncProperty(days, async commandsByDay => {
      const simulation = await createSimulation();
      const { services, getState, runCommand } = simulation;

      for (const [dayIndex, commands] of commandsByDay.entries()) {
        if (commands.length === 0) continue;
        const previousStreak = getState().tables.streak.current;
        setClock(services, `${addLocalDays(START_DATE, dayIndex)}T10:00`);
        await getState().refreshTables();
        for (const next of commands) await runCommand(next);
        await getState().syncNotifications();

        expectModelToMatch(simulation);
        expectNotificationsToMatchPlan(simulation);
        expect(getState().tables.streak.current).toBeLessThanOrEqual(
          previousStreak + 1
        );
      }
    }),
    { numRuns: 2, endOnFailure: true }
  );
});
