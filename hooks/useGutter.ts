import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useWindow } from '@/contexts/WindowContext';

/** Returns the horizontal padding that centres the content column. */
export function useGutter(): number {
  const { width } = useWindow();
  return Math.max(GUTTER, (width - MAX_CONTENT_WIDTH) / 2);
}
