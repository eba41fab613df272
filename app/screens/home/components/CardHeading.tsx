import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

interface CardHeadingProps {
  badge: ReactNode;
  caption: string;
  title: string;
  titleTestID?: string;
}

export function CardHeading({
  badge,
  caption,
  title,
  titleTestID,
}: CardHeadingProps): ReactElement {
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return (
    <View style={styles.row}>
      {!isStacked && badge}
      <View style={styles.text}>
        <AppText variant="captionBold" color="primary">
          {caption}
        </AppText>
        <AppText
          testID={titleTestID}
          role="heading"
          variant={isCompact ? 'subheading' : 'heading'}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
