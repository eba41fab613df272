import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useAppTheme } from '@/contexts/ThemeContext';
import { useWindow } from '@/contexts/WindowContext';
import { useGutter } from '@/hooks/useGutter';

const SLOPE = Math.tan((10 * Math.PI) / 180);
const MAX_WEDGE_HEIGHT = 80;
/** Extends the band above the content, where iOS overscroll reveals it. */
const OVERSCROLL_HEIGHT = 1000;

export type BandColor = 'headerBackground' | 'emergencyHeader';

interface TiltedBandProps extends PropsWithChildren {
  color?: BandColor;
}

/** Returns how far the band's tilted edge reaches below its children. */
export function useWedgeHeight(): number {
  return Math.min(useWindow().width * SLOPE, MAX_WEDGE_HEIGHT);
}

/**
 * The first child of a screen's scrolling content. It paints the band behind
 * `children`, and the tilted edge behind the card that follows.
 */
export function TiltedBand({
  color = 'headerBackground',
  children,
}: TiltedBandProps): ReactElement {
  const backgroundColor = useAppTheme().colors[color];
  const { width } = useWindow();
  const gutter = useGutter();
  const wedgeHeight = useWedgeHeight();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.background,
          { left: -gutter, width, bottom: -wedgeHeight },
        ]}
      >
        <View style={[styles.fill, { backgroundColor }]} />
        <Svg width={width} height={wedgeHeight + 1} aria-hidden>
          <Polygon
            points={`0,0 ${width},0 ${width},1 0,${wedgeHeight + 1}`}
            fill={backgroundColor}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 2, marginBottom: 8 },
  background: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    pointerEvents: 'none',
  },
  fill: { flex: 1, marginBottom: -1 },
});
