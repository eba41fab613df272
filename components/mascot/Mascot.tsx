import { memo } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLoopAnimation } from '@/hooks/useLoopAnimation';

import { Deferred } from '../Deferred';
import { MascotAccessory } from './MascotAccessory';
import { MascotBody, MascotTail } from './MascotBody';
import { MascotEyelids, MascotHead } from './MascotHead';
import { POSES, VIEW_BOX } from './poses';
import type { MascotPose } from './poses';

const LOOP_DURATION_MS = 4800;

export interface MascotProps {
  pose: MascotPose;
  size: number;
}

/** Yoru, blinking and moving the tail. Place it on a light background only. */
export const Mascot = memo(function Mascot({
  pose,
  size,
}: MascotProps): ReactElement {
  const progress = useLoopAnimation(LOOP_DURATION_MS);
  const rotate = progress.interpolate({
    inputRange: [0, 0.15, 0.3, 0.45, 0.6, 1],
    outputRange: ['0deg', '7deg', '-2deg', '5deg', '0deg', '0deg'],
  });
  const opacity = progress.interpolate({
    inputRange: [0, 0.8, 0.805, 0.83, 0.835, 1],
    outputRange: [0, 0, 1, 1, 0, 0],
  });
  const svgProps = { width: size, height: size, viewBox: VIEW_BOX };
  // The moving parts are separate views, which the native driver can animate.
  return (
    <View style={{ width: size, height: size }} aria-hidden>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.tail,
          { transform: [{ rotate }] },
        ]}
      >
        <Svg {...svgProps}>
          <MascotTail />
        </Svg>
      </Animated.View>
      <View>
        <Svg {...svgProps}>
          <MascotBody />
          <MascotHead pose={pose} />
          <MascotAccessory pose={pose} />
        </Svg>
      </View>
      {POSES[pose].eyes === 'open' && (
        <Deferred>
          <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <Svg {...svgProps}>
              <MascotEyelids pose={pose} />
            </Svg>
          </Animated.View>
        </Deferred>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tail: { transformOrigin: '67% 89%' },
});
