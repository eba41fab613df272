import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';

/** Returns the horizontal padding that centres the content column. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return Math.max(GUTTER, (width - MAX_CONTENT_WIDTH) / 2);
}
