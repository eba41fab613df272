import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

const STACKED_SIZE = 64;

/** Returns STACKED_SIZE in a stacked layout, else the entry of `sizes` for the layout. */
export function useMascotSize(sizes: {
  regular: number;
  compact: number;
}): number {
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  if (isStacked) return STACKED_SIZE;
  return isCompact ? sizes.compact : sizes.regular;
}
