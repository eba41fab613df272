import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const buttonStyle = {
    backgroundColor: useAppTheme().colors.primaryContainer,
  };

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        color="onPrimaryContainer"
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
        style={buttonStyle}
      />
      <AppText variant="heading" isCentered style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        color="onPrimaryContainer"
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  value: { minWidth: 32 },
});
