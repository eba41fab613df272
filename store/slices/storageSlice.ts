import { toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { includesBagTable, reconcileBag } from '@/domain/reconcileBag';
import { DEFAULT_TABLES, TABLE_NAMES } from '@/domain/tables';
import type { TableName, Tables } from '@/domain/tables';

import type { SliceContext } from '../AppState';
import { createTaskQueue } from '../createTaskQueue';
import { createTableWriter } from '../persistence/createTableWriter';
import { readTables } from '../persistence/readTables';
import { selectPlan, selectProgress } from '../selectors';

/** Returns the tables to replace, computed from the current `tables`. */
type TableChange = (tables: Tables, now: Date) => Partial<Tables>;

export interface StorageSlice {
  tables: Tables;
  today: LocalDate;
  isHydrated: boolean;
  /** These tables hold defaults in memory and are never written. */
  unreadableTables: readonly TableName[];
  hasWriteError: boolean;
  hasCorruptData: boolean;
  /** Increments when a change is refused because of an unreadable table. */
  refusedChangeCount: number;
  /** Increments when applyChange sets `completedAllAt` for the first time; a read or an import does not. */
  firstCompletionCount: number;
  /** Reads the unread tables, advances `today` and retries failed writes. */
  refreshTables(): Promise<void>;
  /**
   * Applies `change` in memory and queues its write. Resolves to false when
   * the change is refused because it would overwrite an unreadable table.
   */
  applyChange(change: TableChange): Promise<boolean>;
  /** Resolves to whether every change so far is in storage. */
  flushWrites(): Promise<boolean>;
  /** Replaces all data atomically. After a rejection nothing has changed. */
  replaceTables(tables: Tables): Promise<void>;
  /** Like replaceTables with the defaults, then removes every storage key. */
  clearTables(): Promise<void>;
  dismissCorruptNotice(): void;
}

export function createStorageSlice({
  set,
  get,
  services,
}: SliceContext): StorageSlice {
  const { clock, logger } = services;
  const writer = createTableWriter(services.storage, () => get().tables);
  const enqueueRead = createTaskQueue();

  /** Reconciles `tables`, marks what differs from them as dirty, and publishes. */
  function publishTables(
    tables: Tables,
    wasComplete: boolean,
    state: Partial<StorageSlice> = {}
  ): void {
    const now = clock.getNow();
    const unreadableTables = state.unreadableTables ?? get().unreadableTables;
    const reconciled = includesBagTable(unreadableTables)
      ? tables
      : reconcileBag(tables, {
          plan: selectPlan({ tables }),
          now,
          wasComplete,
        });
    const changedNames = TABLE_NAMES.filter(
      name => reconciled[name] !== tables[name]
    );
    writer.markDirty(changedNames);
    set({
      ...state,
      tables: changedNames.length > 0 ? reconciled : tables,
      today: toLocalDate(now),
    });
  }

  /** Publishes stored `tables`, whose completion is not a new event. */
  function publishStoredTables(
    tables: Tables,
    state?: Partial<StorageSlice>
  ): void {
    publishTables(tables, true, state);
  }

  async function readUnreadTables(): Promise<void> {
    const names = get().unreadableTables;
    if (names.length === 0) return;
    const result = await readTables(services, names);
    if (result.isFromJournal) writer.markJournalPending();
    writer.markDirty(result.corruptNames);
    publishStoredTables(
      { ...get().tables, ...result.tables },
      {
        isHydrated: true,
        unreadableTables: result.unreadableNames,
        hasCorruptData: get().hasCorruptData || result.corruptNames.length > 0,
      }
    );
  }

  async function flushWrites(): Promise<boolean> {
    try {
      await writer.flush();
      if (get().hasWriteError) set({ hasWriteError: false });
      return true;
    } catch (error) {
      logger.logError('Writing the dirty tables failed', error);
      set({ hasWriteError: true });
      return false;
    }
  }

  function isWritable(names: readonly TableName[]): boolean {
    const { unreadableTables } = get();
    if (includesBagTable(names) && includesBagTable(unreadableTables))
      return false;
    return !names.some(name => unreadableTables.includes(name));
  }

  async function applyChange(change: TableChange): Promise<boolean> {
    if (get().unreadableTables.length > 0) await enqueueRead(readUnreadTables);
    const now = clock.getNow();
    // Today's suggestion must exist before the change can complete it.
    if (toLocalDate(now) !== get().today) publishStoredTables(get().tables);

    const changedTables = change(get().tables, now);
    const names = TABLE_NAMES.filter(name => name in changedTables);
    if (!isWritable(names)) {
      set({ refusedChangeCount: get().refusedChangeCount + 1 });
      return false;
    }
    const { completedAllAt } = get().tables.reviewCycle;
    writer.markDirty(names);
    publishTables(
      { ...get().tables, ...changedTables },
      selectProgress(get()).isComplete
    );
    if (!completedAllAt && get().tables.reviewCycle.completedAllAt)
      set({ firstCompletionCount: get().firstCompletionCount + 1 });
    void flushWrites();
    return true;
  }

  async function replaceTables(tables: Tables): Promise<void> {
    try {
      await enqueueRead(() =>
        writer.commitJournal(tables, () =>
          publishStoredTables(tables, {
            unreadableTables: [],
            hasCorruptData: false,
          })
        )
      );
    } finally {
      await flushWrites();
    }
  }

  return {
    tables: DEFAULT_TABLES,
    today: toLocalDate(clock.getNow()),
    isHydrated: false,
    unreadableTables: TABLE_NAMES,
    hasWriteError: false,
    hasCorruptData: false,
    refusedChangeCount: 0,
    firstCompletionCount: 0,
    applyChange,
    flushWrites,
    replaceTables,
    refreshTables: async () => {
      await enqueueRead(readUnreadTables);
      publishStoredTables(get().tables);
      await flushWrites();
    },
    clearTables: async () => {
      await replaceTables(DEFAULT_TABLES);
      // The reset is committed, so a leftover key is overwritten with defaults.
      await writer
        .removeAllKeys()
        .catch(error =>
          logger.logError('Removing the storage keys failed', error)
        );
    },
    dismissCorruptNotice: () => set({ hasCorruptData: false }),
  };
}
