import type { Schema } from 'yup';

import * as schemas from '@/domain/schemas';
import { DEFAULT_TABLES } from '@/domain/tables';
import type { TableName, Tables } from '@/domain/tables';

/** For an array table, the schema describes one row. */
const SCHEMAS: Record<TableName, Schema> = {
  profile: schemas.profileSchema.nullable(),
  customItems: schemas.customItemSchema,
  itemStates: schemas.itemStateSchema,
  streak: schemas.streakSchema,
  dailySuggestion: schemas.dailySuggestionSchema.nullable(),
  reviewCycle: schemas.reviewCycleSchema,
  contacts: schemas.contactSchema,
  periods: schemas.periodEntrySchema,
  voices: schemas.voiceClipSchema,
  settings: schemas.settingsSchema,
};

interface ParsedTable {
  value: Tables[TableName];
  /** True when `value` omits content that failed validation. */
  isCorrupt: boolean;
}

/** Returns undefined when `json` is malformed. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Validates `content` as table `name`, keeping the valid rows of an array. */
export function parseTable(name: TableName, content: unknown): ParsedTable {
  const defaultValue = DEFAULT_TABLES[name];
  const isValid = (value: unknown): boolean =>
    value !== undefined && SCHEMAS[name].isValidSync(value, { strict: true });

  if (Array.isArray(defaultValue) && Array.isArray(content)) {
    const rows = content.filter(isValid);
    return { value: rows, isCorrupt: rows.length < content.length };
  }
  if (!Array.isArray(defaultValue) && isValid(content)) {
    return { value: content as Tables[TableName], isCorrupt: false };
  }
  return { value: defaultValue, isCorrupt: true };
}
