import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useGutter } from '@/hooks/useGutter';

import { AppText } from '../AppText';
import { BackButton } from './BackButton';
import { StatusBarInset } from './StatusBarInset';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The plain header of a pushed screen. */
export function ScreenHeader({
  title,
  action,
}: ScreenHeaderProps): ReactElement {
  const gutter = useGutter();
  return (
    <>
      <StatusBarInset />
      <View style={[styles.row, { paddingHorizontal: gutter }]}>
        <BackButton />
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
