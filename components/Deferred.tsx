import type { PropsWithChildren, ReactNode } from 'react';

import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';

/** Mounts `children` in an interruptible render after the screen's first frame. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useIsFirstFrame() ? null : children;
}
