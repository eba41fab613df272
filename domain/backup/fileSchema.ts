import { array, number, object, string } from 'yup';
import type { AnyObject, AnyObjectSchema, Schema } from 'yup';

import { hasConflictingAnswers } from '../household';
import { LIMITS } from '../limits';
import { toDomesticNumber } from '../phoneNumbers';
import * as schemas from '../schemas';
import { EXPORT_VERSION } from './fileFormat';

/** The row counts keep the journal below Android's 2 MB limit for one value. */
export const IMPORT_LIMITS = {
  byteCount: 20 * 1024 * 1024,
  audioBase64Length: 4_000_000,
  itemStateCount: 500,
  periodCount: 2000,
  readArticleCount: 500,
  streakDayCount: 100_000,
  rowId: 1e15,
  dateLength: 40,
} as const;

// Date arithmetic on years 1000 to 2999 always yields a four-digit year.
const SUPPORTED_YEAR_PATTERN = /^[12]/;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]/;

/** Searches for one invalid character: a quantified pattern overflows the regex stack on long input. */
function isBase64(text: string): boolean {
  const unpaddedText = text.slice(0, -2) + text.slice(-2).replace(/=+$/, '');
  return text.length % 4 === 0 && !NON_BASE64_PATTERN.test(unpaddedText);
}

/** A non-string `value` passes; the field's own schema checks the type. */
function isDateInRange(value: unknown): boolean {
  if (typeof value !== 'string') return true;
  return (
    value.length <= IMPORT_LIMITS.dateLength &&
    SUPPORTED_YEAR_PATTERN.test(value)
  );
}

function limitDates(
  schema: AnyObjectSchema,
  ...fieldNames: string[]
): AnyObjectSchema {
  return schema.test(
    'dateRange',
    `\${path}: ${fieldNames.join(', ')} must be in the years 1000 to 2999`,
    row => fieldNames.every(name => isDateInRange(row?.[name]))
  );
}

/** Rejects rows that share a value of `keyName`, compared after `normalizeValue`. */
function requireUnique(
  rowsSchema: Schema<AnyObject[] | undefined>,
  keyName: string,
  normalizeValue = (value: unknown): unknown => value
): Schema {
  return rowsSchema.test(
    `unique-${keyName}`,
    `\${path} must not repeat a value of ${keyName}`,
    (rows = []) =>
      new Set(rows.map(row => normalizeValue(row?.[keyName]))).size ===
      rows.length
  );
}

function createRowsSchema(
  rowSchema: AnyObjectSchema,
  keyName: string,
  maxRowCount: number
): Schema {
  return requireUnique(array(rowSchema.required()).max(maxRowCount), keyName);
}

const rowIdSchema = number()
  .integer()
  .min(0)
  .max(IMPORT_LIMITS.rowId)
  .required();
const dayCountSchema = rowIdSchema.max(IMPORT_LIMITS.streakDayCount);

const profileSchema = schemas.profileSchema.test(
  'household',
  '${path}.household must not combine "alone" with a cohabitant',
  profile =>
    !Array.isArray(profile?.household) ||
    !hasConflictingAnswers(profile.household)
);

const contactsSchema = requireUnique(
  createRowsSchema(
    schemas.contactSchema.shape({ id: rowIdSchema }),
    'id',
    LIMITS.contactCount
  ),
  'phone',
  phone => (typeof phone === 'string' ? toDomesticNumber(phone) : phone)
);

const periodsSchema = requireUnique(
  createRowsSchema(
    limitDates(
      schemas.periodEntrySchema.shape({ id: rowIdSchema }),
      'startDate',
      'endDate'
    ),
    'id',
    IMPORT_LIMITS.periodCount
  ),
  'startDate'
);

const streakSchema = schemas.streakSchema.shape({
  current: dayCountSchema,
  best: dayCountSchema,
});

const settingsSchema = schemas.settingsSchema.test(
  'readArticleCount',
  `\${path}.readArticleIds must have at most ${IMPORT_LIMITS.readArticleCount} ids`,
  settings =>
    (settings?.readArticleIds?.length ?? 0) <= IMPORT_LIMITS.readArticleCount
);

const voiceSchema = schemas.voiceClipSchema.pick(['slot', 'label']).shape({
  durationMs: number().integer().min(0).max(LIMITS.voiceDurationMs),
  createdAt: schemas.instantSchema,
  audioBase64: string()
    .required()
    .max(IMPORT_LIMITS.audioBase64Length)
    .test('base64', '${path} must be padded base64', isBase64),
});

/** The table schemas, plus the bounds and uniqueness rules for an untrusted file. */
export const exportFileSchema = limitDates(
  object({
    version: number().oneOf([EXPORT_VERSION]).required(),
    exportedAt: schemas.instantSchema.required(),
    profile: limitDates(profileSchema, 'createdAt').required(),
    customItems: createRowsSchema(
      schemas.customItemSchema,
      'id',
      LIMITS.customItemCount
    ),
    itemStates: createRowsSchema(
      limitDates(schemas.itemStateSchema, 'checkedAt', 'expiry'),
      'itemId',
      IMPORT_LIMITS.itemStateCount
    ).required(),
    streak: limitDates(streakSchema, 'lastCompletedDate').required(),
    dailySuggestion: limitDates(
      schemas.dailySuggestionSchema,
      'date'
    ).nullable(),
    reviewCycle: limitDates(
      schemas.reviewCycleSchema,
      'completedAllAt',
      'nextReviewAt'
    ).required(),
    contacts: contactsSchema.required(),
    periods: periodsSchema.required(),
    voices: createRowsSchema(
      limitDates(voiceSchema, 'createdAt'),
      'slot',
      LIMITS.voiceSlotCount
    ).required(),
    settings: limitDates(settingsSchema, 'answeredCycleStart'),
  }),
  'exportedAt'
);
