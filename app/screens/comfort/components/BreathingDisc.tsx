import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { MASCOT_COLORS } from '@/constants/colors';
import type { Cue } from '@/content/comfort/ComfortClip';
import { BREATH_DURATIONS_MS } from '@/content/comfort/createClips';
import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';

const REST_DURATION_MS = 600;
/** Diameters as fractions of `size`, at rest and after a full breath in. */
const CIRCLES = [
  { scales: [0.92, 1], opacities: [0.08, 0.18] },
  { scales: [0.81, 0.94], opacities: [0.11, 0.26] },
  { scales: [0.7, 0.87], opacities: [1, 1] },
] as const;

interface BreathingDiscProps extends PropsWithChildren {
  size: number;
  breath: Cue['breath'];
}

/** The moon and its halo, which grow on 'in' and shrink on 'out'. */
export function BreathingDisc({
  size,
  breath,
  children,
}: BreathingDiscProps): ReactElement {
  const [inhaleProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    const animation = Animated.timing(inhaleProgress, {
      toValue: breath === 'in' ? 1 : 0,
      duration: breath ? BREATH_DURATIONS_MS[breath] : REST_DURATION_MS,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
      isInteraction: false,
    });
    animation.start();
    return () => animation.stop();
  }, [breath, inhaleProgress]);

  const interpolateRange = (
    range: readonly number[]
  ): Animated.AnimatedInterpolation<number> =>
    inhaleProgress.interpolate({ inputRange: [0, 1], outputRange: [...range] });

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {CIRCLES.map(({ scales, opacities }, index) => {
        // Under reduced motion, only the halo's brightness follows the breath.
        const scale = isMotionReduced ? scales[0] : interpolateRange(scales);
        return (
          <Animated.View
            key={index}
            style={[
              StyleSheet.absoluteFill,
              styles.circle,
              { opacity: interpolateRange(opacities), transform: [{ scale }] },
            ]}
          />
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: 999, backgroundColor: MASCOT_COLORS.moon },
});
