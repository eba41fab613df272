import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { MASCOT_COLORS } from '@/constants/colors';
import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';

const DURATION_MS = 900;
const COLORS = [MASCOT_COLORS.scarf, MASCOT_COLORS.ear, MASCOT_COLORS.white];
const PIECE_COUNT = 22;
/** The pieces fan out over this arc, which is centred on the vertical. */
const ARC_RADIANS = Math.PI * 1.4;

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (index / (PIECE_COUNT - 1) - 0.5) * ARC_RADIANS;
  const radius = 1.16 + ((index * 7) % 4) * 0.09;
  return {
    x: Math.sin(angle) * radius,
    y: -Math.cos(angle) * Math.min(radius, 1.25),
    rotation: `${index * 47}deg`,
    color: COLORS[index % COLORS.length],
  };
});

/** Bursts once from behind the mascot and stays in place. */
export function Confetti({ discRadius }: { discRadius: number }): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0)
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <View style={{ top: discRadius }}>
      {PIECES.map(({ x, y, rotation, color }) => (
        <Animated.View
          key={rotation}
          style={[
            styles.piece,
            {
              backgroundColor: color,
              transform: [
                { translateX: Animated.multiply(progress, x * discRadius) },
                { translateY: Animated.multiply(progress, y * discRadius) },
                { rotate: rotation },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: {
    position: 'absolute',
    left: -4,
    width: 7,
    height: 13,
    borderRadius: 3,
  },
});
