import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { BUTTON_HEIGHT } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

// maxLength is omitted: it counts UTF-16 units and interrupts IME composition.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : idleBorderColor,
          },
        ]}
        {...inputProps}
      />
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: 14,
    borderWidth: 1.5,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
