import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';

/** The pointer distance, in dp, that counts as one more stroke. */
const STROKE_LENGTH = 140;
const LEAN_DURATION_MS = 300;
const LEAN_HOLD_MS = 1200;
const RETURN_DURATION_MS = 700;

interface StrokeGesture {
  gesture: PanGesture;
  /** From -1 (left) to 1 (right); 0 is at rest. */
  lean: Animated.Value;
  /** Has the effect of one stroke, for a tap or a screen reader. */
  simulateStroke: () => void;
}

/** Returns a function that adds `distance` and returns true once per STROKE_LENGTH. */
function createStrokeDetector(): (distance: number) => boolean {
  let accumulatedDistance = 0;
  return distance => {
    accumulatedDistance += distance;
    if (accumulatedDistance < STROKE_LENGTH) return false;
    accumulatedDistance = 0;
    return true;
  };
}

/** Calls `onStroke` as a finger moves over a view of `width`, and leans towards it. */
export function useStrokeGesture(
  width: number,
  onStroke: () => void
): StrokeGesture {
  const [lean] = useState(() => new Animated.Value(0));
  const [addDistance] = useState(createStrokeDetector);
  useEffect(() => () => lean.stopAnimation(), [lean]);

  function handleStroke(x: number): void {
    onStroke();
    Animated.sequence([
      Animated.timing(lean, {
        toValue: x < width / 2 ? -1 : 1,
        duration: LEAN_DURATION_MS,
        useNativeDriver: true,
      }),
      Animated.timing(lean, {
        toValue: 0,
        delay: LEAN_HOLD_MS,
        duration: RETURN_DURATION_MS,
        useNativeDriver: true,
      }),
    ]).start();
  }

  const gesture = Gesture.Pan()
    .withTestId('stroke')
    .runOnJS(true)
    .minDistance(6)
    .onStart(({ x }) => handleStroke(x))
    .onChange(({ x, changeX, changeY }) => {
      if (addDistance(Math.hypot(changeX, changeY))) handleStroke(x);
    });

  return { gesture, lean, simulateStroke: () => handleStroke(width) };
}
