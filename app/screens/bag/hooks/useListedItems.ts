import { useEffect, useState } from 'react';

import type { BagItem } from '@/content/items/bagItems';
import { useStoreApi } from '@/contexts/StoreContext';
import { selectUncheckedItems } from '@/store/selectors';

const REMOVAL_DELAY_MS = 600;

/**
 * Returns the unchecked items. A checked item stays for REMOVAL_DELAY_MS, so
 * that the second tap of a double tap cannot reach the row that replaces it.
 */
export function useListedItems(): readonly BagItem[] {
  const store = useStoreApi();
  const [items, setItems] = useState(() =>
    selectUncheckedItems(store.getState())
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.tables === previousState.tables) return;
      clearTimeout(timer);
      timer = setTimeout(
        () => setItems(selectUncheckedItems(state)),
        REMOVAL_DELAY_MS
      );
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return items;
}
