import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';
import { useAppTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const SIZE = 28;

/** The visual part of a checkbox; the enclosing control carries the role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(1));
  const wasChecked = useRef(isChecked);

  useEffect(() => {
    if (isChecked && !wasChecked.current && !isMotionReduced) {
      scale.setValue(0.6);
      Animated.spring(scale, {
        toValue: 1,
        speed: 24,
        bounciness: 14,
        useNativeDriver: true,
      }).start();
    }
    wasChecked.current = isChecked;
  }, [isChecked, isMotionReduced, scale]);

  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Animated.View
      style={[styles.circle, colorStyle, { transform: [{ scale }] }]}
    >
      {isChecked && (
        <Icon name="check-bold" color={colors.onPrimary} size={18} />
      )}
    </Animated.View>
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
