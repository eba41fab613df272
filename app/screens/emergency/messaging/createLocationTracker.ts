import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { selectBestFix } from '@/domain/location';
import type { LocationFix } from '@/domain/location';
import type {
  LocationPermission,
  LocationProvider,
} from '@/services/LocationProvider';

export interface LocationState {
  /** Null until the first read completes. */
  permission: LocationPermission | null;
  fix: LocationFix | null;
  hasWatchFailed: boolean;
}

export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Reads the permission without a prompt, and watches if it is granted. */
  start(): void;
  stop(): void;
  /** Prompts if the permission is undetermined, and restarts a failed watch. */
  requestPermission(): Promise<void>;
}

/** Keeps the best fix between start() and stop(). */
export function createLocationTracker(
  provider: LocationProvider
): LocationTracker {
  const store = createStore<LocationState>()(() => ({
    permission: null,
    fix: null,
    hasWatchFailed: false,
  }));
  let isStarted = false;
  let removeWatch: (() => void) | null = null;

  function stopWatch(): void {
    removeWatch?.();
    removeWatch = null;
  }

  function storePermission(permission: LocationPermission): void {
    store.setState(
      permission === 'granted' ? { permission } : { permission, fix: null }
    );
  }

  function startWatch(): void {
    store.setState({ hasWatchFailed: false });
    removeWatch = provider.watchPosition({
      onFix: fix =>
        store.setState(state => ({ fix: selectBestFix(state.fix, fix) })),
      onError: () => {
        stopWatch();
        store.setState({ hasWatchFailed: true });
        // A revoked permission first shows as a watch error.
        void provider.getPermission().then(storePermission);
      },
    });
  }

  function applyPermission(permission: LocationPermission): void {
    storePermission(permission);
    if (permission !== 'granted') stopWatch();
    else if (isStarted && !removeWatch) startWatch();
  }

  return {
    store,
    start: () => {
      isStarted = true;
      void provider.getPermission().then(applyPermission);
    },
    stop: () => {
      isStarted = false;
      stopWatch();
    },
    requestPermission: async () => {
      const permission = await provider.getPermission();
      applyPermission(
        permission === 'undetermined'
          ? await provider.requestPermission()
          : permission
      );
    },
  };
}
