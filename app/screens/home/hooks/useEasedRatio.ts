import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';

const DURATION_MS = 300;

/**
 * Returns a value that eases towards `ratio` once the screen is focused.
 * It is state because the native driver cannot animate an SVG stroke.
 */
export function useEasedRatio(ratio: number): number {
  const [animatedRatio] = useState(() => new Animated.Value(ratio));
  const [easedRatio, setEasedRatio] = useState(ratio);
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return undefined;
    const listenerId = animatedRatio.addListener(({ value }) =>
      setEasedRatio(value)
    );
    Animated.timing(animatedRatio, {
      toValue: ratio,
      duration: DURATION_MS,
      useNativeDriver: false,
    }).start();
    return () => {
      animatedRatio.stopAnimation();
      animatedRatio.removeListener(listenerId);
    };
  }, [animatedRatio, isFocused, isMotionReduced, ratio]);

  return isMotionReduced ? ratio : easedRatio;
}
