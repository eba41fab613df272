import * as fc from 'fast-check';

import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { hasConflictingAnswers } from '@/domain/household';
import { CATEGORIES } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { toDomesticNumber } from '@/domain/phoneNumbers';
import { HOUSEHOLD_ANSWERS, THEME_MODES, WORRIES } from '@/domain/tables';

const instant = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const localDate = instant.map(text => text.slice(0, 10));
const rowId = fc.nat();
const itemId = fc.constantFrom(...BUNDLED_ITEMS.map(item => item.id), 'old-id');

const createText = (maxLength, minLength = 1) =>
  fc
    .string({ unit: 'binary', minLength, maxLength, size: 'max' })
    .filter(text => text.trim().length >= minLength);
const createRecord = (requiredFields, optionalFields = {}) =>
  fc.record(
    { ...requiredFields, ...optionalFields },
    { requiredKeys: Object.keys(requiredFields), noNullPrototype: true }
  );
const createRows = (row, keyName, maxLength) =>
  fc.uniqueArray(row, { selector: value => value[keyName], maxLength });
const areUnique = values => new Set(values).size === values.length;

const profile = createRecord(
  {
    id: rowId,
    displayName: createText(LIMITS.displayNameLength),
    household: fc
      .subarray([...HOUSEHOLD_ANSWERS], { minLength: 1 })
      .filter(answers => !hasConflictingAnswers(answers)),
    topWorry: fc.constantFrom(...WORRIES),
    periodTracking: fc.boolean(),
    reminderTime: instant.map(text => text.slice(11, 16)),
    createdAt: instant,
  },
  {
    householdCounts: createRecord(
      {},
      { children: fc.integer({ min: 1, max: LIMITS.dependentCount }) }
    ),
  }
);
const itemState = createRecord(
  { itemId, checked: fc.boolean() },
  {
    checkedAt: fc.option(instant),
    expiry: fc.option(localDate),
    note: fc.option(createText(LIMITS.noteLength, 0)),
    skipped: fc.boolean(),
  }
);
const customItem = createRecord({
  id: rowId.map(id => `custom-${id}`),
  name: createText(LIMITS.customItemNameLength),
  category: fc.constantFrom(...CATEGORIES),
  quantity: createText(LIMITS.customItemQuantityLength, 0),
});
const contact = createRecord({
  id: rowId,
  name: createText(LIMITS.contactNameLength),
  phone: fc.stringMatching(/^\+?\d{6,15}$/),
});
const period = createRecord(
  { id: rowId, startDate: localDate },
  { endDate: fc.option(localDate) }
).filter(({ startDate, endDate }) => !endDate || endDate >= startDate);
const voice = createRecord({
  slot: fc.integer({ min: 1, max: LIMITS.voiceSlotCount }),
  label: createText(LIMITS.voiceLabelLength),
  durationMs: fc.nat(LIMITS.voiceDurationMs),
  createdAt: instant,
  audioBase64: fc.base64String({ minLength: 4 }),
});

/** Generates every table, with `audioBase64` in place of a clip's `filePath`. */
export const arbitraryData = createRecord({
  profile,
  customItems: createRows(customItem, 'id', 5),
  itemStates: createRows(itemState, 'itemId', 20),
  streak: createRecord(
    { current: fc.nat(5000), best: fc.nat(5000) },
    { lastCompletedDate: fc.option(localDate) }
  ),
  dailySuggestion: fc.option(
    createRecord({ date: localDate, itemId, completed: fc.boolean() })
  ),
  reviewCycle: createRecord(
    {},
    { completedAllAt: fc.option(instant), nextReviewAt: fc.option(instant) }
  ),
  contacts: createRows(contact, 'id', LIMITS.contactCount).filter(rows =>
    areUnique(rows.map(row => toDomesticNumber(row.phone)))
  ),
  periods: createRows(period, 'id', 20).filter(rows =>
    areUnique(rows.map(row => row.startDate))
  ),
  voices: createRows(voice, 'slot', LIMITS.voiceSlotCount),
  settings: createRecord(
    {},
    {
      language: fc.constantFrom('ja', 'en', null),
      themeMode: fc.constantFrom(...THEME_MODES),
      isReminderNoticeDismissed: fc.boolean(),
      readArticleIds: fc.array(fc.stringMatching(/^[a-z-]{1,30}$/)),
      answeredCycleStart: fc.option(localDate),
    }
  ),
});
