import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { useAppTheme } from '@/contexts/ThemeContext';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import type { RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface LinkProps extends RowContentProps {
  onPress: () => void;
  testID?: string;
}

function Chevron(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Icon
      name="chevron-right"
      color={colors.onSurfaceVariant}
      style={styles.chevron}
    />
  );
}

/** A tappable row for a ListCard. */
export function LinkRow({
  onPress,
  testID,
  ...content
}: LinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} testID={testID} style={styles.row}>
      <RowContent trailing={<Chevron />} {...content} />
    </Touchable>
  );
}

/** A tappable row that is a card of its own, optionally tinted with `tone`. */
export function LinkCard({
  onPress,
  testID,
  tone,
  ...content
}: LinkProps & { tone?: ToneName }): ReactElement {
  const { colors, tones } = useAppTheme();
  const iconTone = tone && {
    container: colors.surface,
    foreground: tones[tone].foreground,
  };
  return (
    <TouchableCard
      onPress={onPress}
      testID={testID}
      tone={tone}
      style={styles.card}
    >
      <RowContent trailing={<Chevron />} iconTone={iconTone} {...content} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -5 },
  row: { paddingVertical: 12 },
  card: { minHeight: LARGE_TOUCH_SIZE, justifyContent: 'center', padding: 14 },
});
