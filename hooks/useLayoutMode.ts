import { useWindow } from '@/contexts/WindowContext';

const COMPACT_WIDTH = 350;
const STACKED_WIDTH = 260;

function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindow();
  return width / fontScale;
}

/** True on a narrow phone or at enlarged text: shrink the decoration. */
export function useIsCompact(): boolean {
  return useTextRelativeWidth() < COMPACT_WIDTH;
}

/** True when two columns of text no longer fit: stack them. */
export function useIsStacked(): boolean {
  return useTextRelativeWidth() < STACKED_WIDTH;
}
