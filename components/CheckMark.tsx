import { useDeferredValue, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';
import { useAppTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const SIZE = 28;
/** Appended to a #RRGGBB colour. */
const ZERO_ALPHA = '00';

/** A View that scales to 1.25, then back to 1, when it mounts. */
function PulseView({ style, children }: ViewProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.sequence([
      Animated.timing(scale, {
        toValue: 1.25,
        duration: 90,
        useNativeDriver: true,
      }),
      Animated.spring(scale, {
        toValue: 1,
        speed: 24,
        bounciness: 14,
        useNativeDriver: true,
      }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [scale]);
  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  );
}

/**
 * The visual part of a checkbox; the enclosing control carries the role.
 * The first frame of a check changes only colours, so it needs no layout.
 */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);

  // An animated view is costly to mount, so only a new check has one.
  const isAnimated = useDeferredValue(
    isChecked && wasUnchecked && !isMotionReduced
  );
  const Circle = isAnimated ? PulseView : View;
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Circle style={[styles.circle, colorStyle]}>
      <Icon
        name="check-bold"
        color={isChecked ? colors.onPrimary : colors.onPrimary + ZERO_ALPHA}
        size={18}
      />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
