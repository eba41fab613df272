import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One option of a single-choice group. */
export function ChoiceChip({
  label,
  isSelected,
  style,
  ...touchableProps
}: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = isSelected
    ? {
        backgroundColor: colors.onPrimaryContainer,
        borderColor: colors.onPrimaryContainer,
      }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      <AppText
        variant="label"
        color={isSelected ? 'surface' : 'onSurfaceVariant'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    paddingHorizontal: 16,
    justifyContent: 'center',
  },
});
