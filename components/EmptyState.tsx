import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/useLayoutMode';

import { AppText } from './AppText';
import { MascotDisc } from './mascot/MascotDisc';
import type { MascotPose } from './mascot/poses';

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
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <MascotDisc pose={pose} size={isCompact ? 104 : 140} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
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
