import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { MascotDisc } from './mascot/MascotDisc';
import type { MascotPose } from './mascot/poses';
import { useMascotSize } from './mascot/useMascotSize';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  pose?: MascotPose;
}

/** The mascot above a message. `children` are the buttons for the next step. */
export function EmptyState({
  title,
  message,
  pose = 'puzzled',
  children,
}: EmptyStateProps): ReactElement {
  const mascotSize = useMascotSize({ regular: 140, compact: 104 });
  return (
    <View style={styles.container}>
      <MascotDisc pose={pose} size={mascotSize} />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 16,
    paddingHorizontal: 8,
  },
  title: { marginTop: 10 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 14 },
});
