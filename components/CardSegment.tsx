import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, CARD_RADIUS, GUTTER } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';

interface CardSegmentProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a virtualised list; consecutive segments form one card. */
export function CardSegment({
  isFirst = false,
  isLast = false,
  children,
}: CardSegmentProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const borderColor = dark ? colors.surface : colors.surfaceVariant;
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      {!isFirst && (
        <View
          style={[styles.divider, { backgroundColor: colors.outlineVariant }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: GUTTER - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    marginTop: CARD_GAP,
    borderTopWidth: 1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomWidth: 2,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divider: { height: 1 },
});
