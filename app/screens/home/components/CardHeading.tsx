import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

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
  return (
    <View style={styles.row}>
      {badge}
      <View style={styles.text}>
        <AppText variant="captionBold" color="primary">
          {caption}
        </AppText>
        <AppText testID={titleTestID} role="heading" variant="heading">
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
