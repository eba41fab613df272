import { useDeferredValue } from 'react';

/** True in the mounting render, then false in an interruptible render. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
