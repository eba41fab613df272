import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useGutter } from '@/hooks/useGutter';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

import { AppText } from '../AppText';
import { SosButton } from '../SosButton';
import { BackButton } from './BackButton';
import { StatusBarInset } from './StatusBarInset';
import type { BandColor } from './TiltedBand';

interface BandHeaderProps {
  title: string;
  subtitle?: string;
  color?: BandColor;
  hasBackButton?: boolean;
  /** Defaults to the SOS button; pass null for none. */
  action?: ReactNode;
}

/** The fixed, coloured header. Start the scrolling content with a TiltedBand. */
export function BandHeader({
  title,
  subtitle,
  color = 'headerBackground',
  hasBackButton = false,
  action = <SosButton />,
}: BandHeaderProps): ReactElement {
  const backgroundColor = useAppTheme().colors[color];
  const gutter = useGutter();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const titleVariant = isCompact ? 'heading' : 'title';
  return (
    <>
      <StatusBarInset backgroundColor={backgroundColor} />
      <View
        style={[styles.row, { backgroundColor, paddingHorizontal: gutter }]}
      >
        {hasBackButton && (
          <BackButton color="onHeader" isLarge={color === 'emergencyHeader'} />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isStacked ? 'subheading' : titleVariant}
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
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
  text: { flex: 1 },
});
