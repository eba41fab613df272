import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items for a screen's first frame, then all of them. */
export function useDeferredSlice<Item>(
  items: readonly Item[],
  initialCount: number
): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, initialCount);
}
