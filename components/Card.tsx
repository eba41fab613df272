import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { CARD_GAP, CARD_RADIUS, CARD_SHADOW, GUTTER } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface CardProps {
  /** Tints the card in place of the raised surface. */
  tone?: ToneName;
}

function useCardStyle(tone: ToneName | undefined): StyleProp<ViewStyle> {
  const { colors, tones } = useAppTheme();
  return tone
    ? [styles.card, { backgroundColor: tones[tone].container }]
    : [styles.card, styles.raised, { backgroundColor: colors.surface }];
}

export function Card({
  tone,
  style,
  ...viewProps
}: CardProps & ViewProps): ReactElement {
  return <View style={[useCardStyle(tone), style]} {...viewProps} />;
}

export function TouchableCard({
  tone,
  style,
  ...touchableProps
}: CardProps & TouchableProps): ReactElement {
  return <Touchable style={[useCardStyle(tone), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: GUTTER, gap: CARD_GAP },
  raised: { boxShadow: CARD_SHADOW },
});
