import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  surface: { background: 'surface', foreground: 'onSurface' },
  emergency: { background: 'emergency', foreground: 'onEmergency' },
  destructive: { background: 'errorContainer', foreground: 'onErrorContainer' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A pill button whose label wraps at large text sizes; Paper's truncates. */
export function Button({
  label,
  icon,
  variant = 'filled',
  isSmall = false,
  isBusy = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && (
        <Icon name={icon} color={colors[foreground]} size={isSmall ? 19 : 22} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'subheading'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
