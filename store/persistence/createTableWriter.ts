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

export interface TableWriter {
  markDirty(names: readonly TableName[]): void;
  /** Marks every table dirty, and the journal for deletion after them. */
  markJournalPending(): void;
  /** Writes the dirty tables. After a rejection they stay dirty. */
  flush(): Promise<void>;
  /**
   * Writes `tables` to the journal, which is the commit point of a
   * replacement, then calls `onCommit` before any other write can start.
   */
  commitJournal(tables: Tables, onCommit: () => void): Promise<void>;
  removeCorruptCopies(): Promise<void>;
  removeAllKeys(): Promise<void>;
}

/** Serialises every write. Each flush stores the latest `getTables()`. */
export function createTableWriter(
  storage: KeyValueStorage,
  getTables: () => Tables
): TableWriter {
  const enqueueTask = createTaskQueue();
  const dirtyNames = new Set<TableName>();
  let isJournalPending = false;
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
    if (isJournalPending) await storage.removeItem(JOURNAL_KEY);
    isJournalPending = false;
  }

  async function writeDirtyTables(): Promise<void> {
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

  const tableKeys = TABLE_NAMES.map(getTableKey);
  const corruptKeys = tableKeys.map(getCorruptKey);
  return {
    markDirty,
    markJournalPending,
    flush: () => enqueueTask(writeDirtyTables),
    commitJournal: (tables, onCommit) =>
      enqueueTask(async () => {
        await storage.setItem(JOURNAL_KEY, JSON.stringify(tables));
        markJournalPending();
        onCommit();
      }),
    removeCorruptCopies: () => enqueueTask(() => removeKeys(corruptKeys)),
    removeAllKeys: () =>
      enqueueTask(() => {
        isVersionWritten = false;
        return removeKeys([...tableKeys, ...corruptKeys, SCHEMA_VERSION_KEY]);
      }),
  };
}
