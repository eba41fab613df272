import { array, boolean, number, object, string } from 'yup';
import type { ObjectSchema, StringSchema } from 'yup';

import { isInstant, isLocalDate } from './dates';
import { CATEGORIES } from './items';
import { LIMITS } from './limits';
import { MAX_PHONE_DIGITS, MIN_PHONE_DIGITS } from './phoneNumbers';
import { HOUSEHOLD_ANSWERS, LANGUAGES, THEME_MODES, WORRIES } from './tables';
import type {
  Contact,
  CustomItem,
  DailySuggestion,
  ItemState,
  PeriodEntry,
  Profile,
  ReviewCycle,
  Settings,
  Streak,
  VoiceClip,
} from './tables';
import { countCodePoints } from './text';

// Validate with `{ strict: true }`: yup otherwise coerces "1" to 1.

const MAX_ID_LENGTH = 100;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const PHONE_PATTERN = new RegExp(
  `^\\+?\\d{${MIN_PHONE_DIGITS},${MAX_PHONE_DIGITS}}$`
);

function createTextSchema(maxLength: number): StringSchema {
  return string().test(
    'maxCodePoints',
    `\${path} must have at most ${maxLength} code points`,
    value => value == null || countCodePoints(value) <= maxLength
  );
}

function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength)
    .matches(/\S/, '${path} must not be blank')
    .required();
}

const idSchema = string().max(MAX_ID_LENGTH).required();
const countSchema = number().integer().min(0).required();
const dependentCountSchema = number()
  .integer()
  .min(1)
  .max(LIMITS.dependentCount);

const localDateSchema = string().test(
  'localDate',
  '${path} must be an existing yyyy-MM-dd date',
  value => value == null || isLocalDate(value)
);

export const instantSchema = string().test(
  'instant',
  '${path} must be an ISO 8601 date and time',
  value => value == null || isInstant(value)
);

export const profileSchema: ObjectSchema<Profile> = object({
  id: countSchema,
  displayName: createRequiredTextSchema(LIMITS.displayNameLength),
  household: array(string().oneOf(HOUSEHOLD_ANSWERS).required())
    .min(1)
    .max(HOUSEHOLD_ANSWERS.length)
    .required(),
  householdCounts: object({
    children: dependentCountSchema,
    parents: dependentCountSchema,
    pets: dependentCountSchema,
  }).default(undefined),
  topWorry: string().oneOf(WORRIES).required(),
  periodTracking: boolean().required(),
  reminderTime: string().matches(TIME_PATTERN).required(),
  createdAt: instantSchema.required(),
});

export const itemStateSchema: ObjectSchema<ItemState> = object({
  itemId: idSchema,
  checked: boolean().required(),
  checkedAt: instantSchema.nullable(),
  expiry: localDateSchema.nullable(),
  note: createTextSchema(LIMITS.noteLength).nullable(),
  skipped: boolean(),
});

export const customItemSchema: ObjectSchema<CustomItem> = object({
  id: idSchema,
  name: createRequiredTextSchema(LIMITS.customItemNameLength),
  category: string().oneOf(CATEGORIES).required(),
  quantity: createTextSchema(LIMITS.customItemQuantityLength).defined(),
});

export const streakSchema: ObjectSchema<Streak> = object({
  current: countSchema,
  best: countSchema,
  lastCompletedDate: localDateSchema.nullable(),
});

export const reviewCycleSchema: ObjectSchema<ReviewCycle> = object({
  completedAllAt: instantSchema.nullable(),
  nextReviewAt: instantSchema.nullable(),
});

export const dailySuggestionSchema: ObjectSchema<DailySuggestion> = object({
  date: localDateSchema.required(),
  itemId: idSchema,
  completed: boolean().required(),
});

export const contactSchema: ObjectSchema<Contact> = object({
  id: countSchema,
  name: createRequiredTextSchema(LIMITS.contactNameLength),
  phone: string().matches(PHONE_PATTERN).required(),
});

export const periodEntrySchema: ObjectSchema<PeriodEntry> = object({
  id: countSchema,
  startDate: localDateSchema.required(),
  endDate: localDateSchema.nullable(),
}).test(
  'dateOrder',
  'endDate must not precede startDate',
  entry => !entry?.endDate || entry.endDate >= entry.startDate
);

export const voiceClipSchema: ObjectSchema<VoiceClip> = object({
  slot: number().integer().min(1).max(LIMITS.voiceSlotCount).required(),
  label: createRequiredTextSchema(LIMITS.voiceLabelLength),
  filePath: string().required(),
  durationMs: countSchema.max(LIMITS.voiceDurationMs),
  createdAt: instantSchema.required(),
});

export const settingsSchema: ObjectSchema<Settings> = object({
  language: string().oneOf(LANGUAGES).nullable(),
  themeMode: string().oneOf(THEME_MODES),
  isReminderNoticeDismissed: boolean(),
  readArticleIds: array(idSchema),
  answeredCycleStart: localDateSchema.nullable(),
});
