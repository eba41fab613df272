import { TABLE_NAMES } from '@/domain/tables';
import type { TableName, Tables } from '@/domain/tables';
import type { Services } from '@/services/Services';

import { parseJson, parseTable } from './parseTable';
import { JOURNAL_KEY, getCorruptKey, getTableKey } from './storageKeys';

type Dependencies = Pick<Services, 'storage' | 'logger'>;

interface ReadResult {
  /** Omits the tables that are missing or unreadable. */
  tables: Partial<Tables>;
  unreadableNames: TableName[];
  /** Tables whose raw content was copied to their corrupt key. */
  corruptNames: TableName[];
  /** True when `tables` comes from an interrupted replacement. */
  isFromJournal: boolean;
}

/** Reads the tables in `names`. A failed read is reported, never thrown. */
export async function readTables(
  { storage, logger }: Dependencies,
  names: readonly TableName[]
): Promise<ReadResult> {
  const result: ReadResult = {
    tables: {},
    unreadableNames: [],
    corruptNames: [],
    isFromJournal: false,
  };

  async function readTable(name: TableName): Promise<void> {
    const key = getTableKey(name);
    try {
      const json = await storage.getItem(key);
      if (json === null) return;
      const { value, isCorrupt } = parseTable(name, parseJson(json));
      if (isCorrupt) {
        await storage.setItem(getCorruptKey(key), json);
        result.corruptNames.push(name);
      }
      Object.assign(result.tables, { [name]: value });
    } catch (error) {
      logger.logError(`Reading storage key "${key}" failed`, error);
      result.unreadableNames.push(name);
    }
  }

  try {
    const tables = parseJournal(await storage.getItem(JOURNAL_KEY));
    if (tables) return { ...result, tables, isFromJournal: true };
  } catch (error) {
    // The table keys may hold a partly applied replacement.
    logger.logError(`Reading storage key "${JOURNAL_KEY}" failed`, error);
    return { ...result, unreadableNames: [...names] };
  }
  await Promise.all(names.map(readTable));
  return result;
}

/** Returns null for a missing journal and for one that was not fully written. */
function parseJournal(json: string | null): Partial<Tables> | null {
  const journal = json === null ? undefined : parseJson(json);
  if (typeof journal !== 'object' || journal === null) return null;

  const tables: Partial<Tables> = {};
  for (const name of TABLE_NAMES) {
    const { value, isCorrupt } = parseTable(name, Reflect.get(journal, name));
    if (isCorrupt) return null;
    Object.assign(tables, { [name]: value });
  }
  return tables;
}
