import { addLocalDays, toDate, toLocalDate } from '@/domain/dates';
import type { Services } from '@/services/Services';

import type { AppStore } from './AppState';

/** Keeps notification scheduling out of the frame that handles a tap. */
const SYNC_DEBOUNCE_MS = 300;
const WRITE_RETRY_INTERVAL_MS = 5000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/**
 * Hydrates `store` and keeps it current: at midnight, on return to the
 * foreground and after each change. Returns a function that stops it.
 */
export function startStoreLifecycle(
  store: AppStore,
  { appLifecycle, clock }: Services
): () => void {
  const { flushWrites, refreshTables, syncNotifications } = store.getState();
  let midnightTimer: Timer;
  let syncTimer: Timer;
  let retryTimer: Timer;

  function scheduleSync(): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(syncNotifications, SYNC_DEBOUNCE_MS);
  }

  function refreshStore(): Promise<void> {
    const now = clock.getNow();
    const midnight = toDate(addLocalDays(toLocalDate(now), 1));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      refreshStore,
      midnight.getTime() - now.getTime()
    );
    scheduleSync();
    return refreshTables();
  }

  async function deleteStaleFiles(): Promise<void> {
    await store.getState().deleteCachedExports();
    await store.getState().deleteOrphanedVoiceFiles();
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.tables !== previousState.tables) scheduleSync();
    if (state.hasWriteError !== previousState.hasWriteError) {
      clearInterval(retryTimer);
      if (state.hasWriteError)
        retryTimer = setInterval(flushWrites, WRITE_RETRY_INTERVAL_MS);
    }
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe(visibility => {
    if (visibility === 'foreground') return void refreshStore();
    // Timers are suspended in the background.
    void flushWrites();
    void syncNotifications();
  });
  void refreshStore().then(deleteStaleFiles);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    clearTimeout(midnightTimer);
    clearTimeout(syncTimer);
    clearInterval(retryTimer);
  };
}
