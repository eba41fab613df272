import { startTransition, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useStoreApi } from '@/contexts/StoreContext';
import type { AppState } from '@/store/AppState';

/**
 * Like useAppStore, but renders a change at low priority, so that a total does
 * not delay the control that was tapped. `selector` must be referentially stable.
 */
export function useDeferredAppStore<Value>(
  selector: (state: AppState) => Value
): Value {
  const store = useStoreApi();
  const [value, setValue] = useState(() => selector(store.getState()));

  useEffect(() => {
    let latestValue = value;
    function updateValue(): void {
      const nextValue = selector(store.getState());
      if (shallow(latestValue, nextValue)) return;
      latestValue = nextValue;
      startTransition(() => setValue(nextValue));
    }
    updateValue();
    return store.subscribe(updateValue);
  }, [selector, store, value]);

  return value;
}
