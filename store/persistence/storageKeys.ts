import type { TableName } from '@/domain/tables';

/** Written for a future migration to read; version 1 has no reader. */
export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'sonaneko:schemaVersion';
/** Holds every table while a whole-data replacement is being applied. */
export const JOURNAL_KEY = 'sonaneko:journal';

export function getTableKey(name: TableName): string {
  return `sonaneko:${name}`;
}

/** Returns the key that holds a copy of invalid content found under `key`. */
export function getCorruptKey(key: string): string {
  return `${key}:corrupt`;
}
