import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';

/**
 * Returns a value that runs from 0 to 1 every `durationMs`. It rests at 0
 * while the screen is not focused and under reduced motion.
 */
export function useLoopAnimation(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      })
    );
    animation.start();
    return () => {
      animation.stop();
      progress.setValue(0);
    };
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
