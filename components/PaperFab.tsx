import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const FAB_THEME = { fonts: { labelLarge: TEXT_STYLES.subheading } };

export interface FabProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function PaperFab({ icon, label, onPress }: FabProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FAB
      icon={({ color, size }) => <Icon name={icon} color={color} size={size} />}
      label={label}
      labelMaxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      animated={false}
      color={colors.onPrimary}
      theme={FAB_THEME}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { alignSelf: 'flex-end', borderRadius: 18 },
});
