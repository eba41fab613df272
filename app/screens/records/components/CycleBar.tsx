import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';

const BAR_HEIGHT = 10;

interface CycleBarProps {
  cycleDays: number;
  periodDays: number;
  /** The number of days that fills the width; longer values are clamped. */
  scaleDays: number;
}

/** Decorative: the period drawn over its cycle. The row has both as text. */
export function CycleBar({
  cycleDays,
  periodDays,
  scaleDays,
}: CycleBarProps): ReactElement {
  const { container, foreground } = useAppTheme().tones.rose;

  function getWidth(dayCount: number): DimensionValue {
    return `${Math.min(Math.max(dayCount, 1) / scaleDays, 1) * 100}%`;
  }

  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: getWidth(cycleDays), backgroundColor: container },
        ]}
      />
      <View
        style={[
          styles.bar,
          { width: getWidth(periodDays), backgroundColor: foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
});
