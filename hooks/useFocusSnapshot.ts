import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useStoreApi } from '@/contexts/StoreContext';
import type { AppState } from '@/store/AppState';

/**
 * Returns the value of `selector` as of the last focus, so that no row moves
 * while the screen is in use. It also updates when a failed read is retried.
 * `selector` must be a module-level function.
 */
export function useFocusSnapshot<Value>(
  selector: (state: AppState) => Value
): Value {
  const store = useStoreApi();
  const [snapshot, setSnapshot] = useState(() => selector(store.getState()));
  useFocusEffect(
    useCallback(() => {
      function updateSnapshot(): void {
        const value = selector(store.getState());
        setSnapshot(previousValue =>
          shallow(previousValue, value) ? previousValue : value
        );
      }
      updateSnapshot();
      return store.subscribe((state, previousState) => {
        if (state.unreadableTables !== previousState.unreadableTables)
          updateSnapshot();
      });
    }, [selector, store])
  );
  return snapshot;
}
