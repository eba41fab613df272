import { useDeferredValue } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the screen's first frame. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
