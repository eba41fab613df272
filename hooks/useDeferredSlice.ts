import { useIsFirstFrame } from './useIsFirstFrame';

/** Returns the first `initialCount` items for a screen's first frame, then all of them. */
export function useDeferredSlice<Item>(
  items: readonly Item[],
  initialCount: number
): readonly Item[] {
  return useIsFirstFrame() ? items.slice(0, initialCount) : items;
}
