import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';

/**
 * Returns a value that runs from 0 to 1 every `durationMs`. It rests at 0
 * while the screen is not focused and under reduced motion.
 */
export function useLoopAnimation(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return undefined;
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
    }, [durationMs, isMotionReduced, progress])
  );

  return progress;
}
