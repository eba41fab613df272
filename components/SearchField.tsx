import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon name="magnify" color={colors.onSurfaceVariant} size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCapitalize="none"
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="onSurfaceVariant"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 25,
    borderWidth: 1,
    paddingLeft: 16,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
