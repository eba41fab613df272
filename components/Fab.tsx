import type { ReactElement } from 'react';

import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';

import { PaperFab } from './PaperFab';
import type { FabProps } from './PaperFab';

/**
 * An extended floating action button, for the `fab` prop of Screen. Paper's
 * FAB is slow to evaluate, so the first frame does not refer to it.
 */
export function Fab(props: FabProps): ReactElement | null {
  return useIsFirstFrame() ? null : <PaperFab {...props} />;
}
