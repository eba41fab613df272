import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppState, AppStore } from '@/store/AppState';

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store without subscribing, for reads inside event handlers. */
export function useStoreApi(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useStoreApi requires a StoreContext');
  return store;
}

/** `selector` must return a primitive or a referentially stable value. */
export function useAppStore<Value>(
  selector: (state: AppState) => Value
): Value {
  return useStore(useStoreApi(), selector);
}
