import { TABLE_NAMES } from '@/domain/tables';
import type { TableName, Tables } from '@/domain/tables';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createTaskQueue } from '../createTaskQueue';
import {
  JOURNAL_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  getCorruptKey,
  getTableKey,
} from './storageKeys';

interface TableWriter {
  markDirty(names: readonly TableName[]): void;
  /** Marks every table dirty, and the journal for deletion after them. */
  markJournalPending(): void;
  /** Writes the dirty tables. After a rejection they stay dirty. */
  flush(): Promise<void>;
  /**
   * Writes `tables` to the journal, which is the commit point of a
   * replacement, then calls `onCommit` before any other write can start.
   * After a rejection, the next flush discards whatever the write left.
   */
  commitJournal(tables: Tables, onCommit: () => void): Promise<void>;
  removeAllKeys(): Promise<void>;
}

const TABLE_KEYS = TABLE_NAMES.map(getTableKey);
const CORRUPT_KEYS = TABLE_KEYS.map(getCorruptKey);

/** Serialises every write. Each flush stores the latest `getTables()`. */
export function createTableWriter(
  storage: KeyValueStorage,
  getTables: () => Tables
): TableWriter {
  const enqueueTask = createTaskQueue();
  const dirtyNames = new Set<TableName>();
  let isJournalPending = false;
  let hasRejectedJournal = false;
  let isVersionWritten = false;

  function markDirty(names: readonly TableName[]): void {
    names.forEach(name => dirtyNames.add(name));
  }

  function markJournalPending(): void {
    isJournalPending = true;
    markDirty(TABLE_NAMES);
  }

  async function writeTables(
    tables: Tables,
    names: TableName[]
  ): Promise<void> {
    if (!isVersionWritten) {
      await storage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
      isVersionWritten = true;
    }
    // A stale journal would revert later changes when launch replays it.
    if (isJournalPending)
      await storage.setItem(JOURNAL_KEY, JSON.stringify(tables));
    for (const name of names) {
      await storage.setItem(getTableKey(name), JSON.stringify(tables[name]));
    }
    // The corrupt copies belong to the replaced data.
    if (isJournalPending) await removeKeys([...CORRUPT_KEYS, JOURNAL_KEY]);
    isJournalPending = false;
  }

  /** On iOS a rejected write can still be stored, and launch would replay it. */
  async function discardRejectedJournal(): Promise<void> {
    // writeTables overwrites a pending journal.
    if (!isJournalPending && (await storage.getItem(JOURNAL_KEY)) !== null)
      await storage.removeItem(JOURNAL_KEY);
    hasRejectedJournal = false;
  }

  async function writeDirtyTables(): Promise<void> {
    if (hasRejectedJournal) await discardRejectedJournal();
    const names = TABLE_NAMES.filter(name => dirtyNames.has(name));
    if (names.length === 0) return;
    dirtyNames.clear();
    try {
      await writeTables(getTables(), names);
    } catch (error) {
      markDirty(names);
      throw error;
    }
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    for (const key of keys) await storage.removeItem(key);
  }

  return {
    markDirty,
    markJournalPending,
    flush: () => enqueueTask(writeDirtyTables),
    commitJournal: (tables, onCommit) =>
      enqueueTask(async () => {
        try {
          await storage.setItem(JOURNAL_KEY, JSON.stringify(tables));
        } catch (error) {
          hasRejectedJournal = true;
          throw error;
        }
        markJournalPending();
        onCommit();
      }),
    removeAllKeys: () =>
      enqueueTask(() => {
        isVersionWritten = false;
        return removeKeys([...TABLE_KEYS, ...CORRUPT_KEYS, SCHEMA_VERSION_KEY]);
      }),
  };
}
