import { memo } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { MASCOT_COLORS } from '@/constants/colors';
import { NIGHT_COLORS } from '@/constants/comfortColors';
import { useWindow } from '@/contexts/WindowContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useLoopAnimation } from '@/hooks/useLoopAnimation';

const TWINKLE_DURATION_MS = 7000;
/** Keeps the stars above the caption, which enlarged text moves up. */
const STACKED_HEIGHT_RATIO = 0.75;
const STAR_PATH = 'M0-1Q.16-.16 1 0Q.16.16 0 1Q-.16.16-1 0Q-.16-.16 0-1z';

/** `x` and `y` are fractions of the window; `radius` is in dp. */
type Star = [x: number, y: number, radius: number];

const STAR_LAYERS: { opacities: number[]; stars: Star[] }[] = [
  {
    opacities: [0.8, 0.35, 0.8],
    stars: [
      [0.25, 0.12, 7],
      [0.85, 0.16, 8],
      [0.06, 0.4, 6],
      [0.93, 0.5, 8],
    ],
  },
  {
    opacities: [0.35, 0.8, 0.35],
    stars: [
      [0.53, 0.08, 5],
      [0.1, 0.19, 5],
      [0.93, 0.27, 5],
      [0.1, 0.53, 6],
      [0.68, 0.13, 3],
    ],
  },
];

/** Fills its parent with a gradient and slowly twinkling stars. */
export const NightSky = memo(function NightSky(): ReactElement {
  const { width, height } = useWindow();
  const starAreaHeight = useIsStacked()
    ? height * STACKED_HEIGHT_RATIO
    : height;
  const progress = useLoopAnimation(TWINKLE_DURATION_MS);
  return (
    <View style={[StyleSheet.absoluteFill, styles.sky]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="night-sky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={NIGHT_COLORS.zenith} />
            <Stop offset={1} stopColor={NIGHT_COLORS.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#night-sky)" />
      </Svg>
      {STAR_LAYERS.map(({ opacities, stars }, layerIndex) => {
        const opacity = progress.interpolate({
          inputRange: [0, 0.5, 1],
          outputRange: opacities,
        });
        return (
          <Animated.View
            key={layerIndex}
            style={[StyleSheet.absoluteFill, { opacity }]}
          >
            <Svg width="100%" height="100%">
              {stars.map(([x, y, radius]) => (
                <Path
                  key={y}
                  d={STAR_PATH}
                  fill={MASCOT_COLORS.moon}
                  transform={`translate(${x * width} ${y * starAreaHeight}) scale(${radius})`}
                />
              ))}
            </Svg>
          </Animated.View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { pointerEvents: 'none' },
});
