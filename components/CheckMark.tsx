import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';
import { useAppTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const SIZE = 28;

/** A View that springs to its full size when it mounts. */
function SpringView({ style, children }: ViewProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(0.6));
  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      speed: 24,
      bounciness: 14,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);
  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  );
}

/** The visual part of a checkbox; the enclosing control carries the role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);

  if (!isChecked)
    return <View style={[styles.circle, { borderColor: colors.outline }]} />;

  // An animated view is costly to mount, so only a new check has one.
  const Circle = wasUnchecked && !isMotionReduced ? SpringView : View;
  return (
    <Circle
      style={[
        styles.circle,
        { backgroundColor: colors.primary, borderColor: colors.primary },
      ]}
    >
      <Icon name="check-bold" color={colors.onPrimary} size={18} />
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
