import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import type { IconName } from '@/constants/icons';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

interface ActionTileProps {
  variant: 'signal' | 'call';
  icon: IconName;
  title: string;
  caption: string;
  /** Replaces the texts as the accessible name. */
  label?: string;
  onPress: () => void;
}

export function ActionTile({
  variant,
  icon,
  title,
  caption,
  label,
  onPress,
}: ActionTileProps): ReactElement {
  const { tones } = useAppTheme();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const isCall = variant === 'call';
  const texts = (
    <>
      <AppText
        variant={isCall ? 'heading' : 'subheading'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={styles.caption}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {caption}
      </AppText>
    </>
  );
  return (
    <TouchableCard
      aria-label={label}
      tone={isCall ? undefined : 'accent'}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      {!isStacked && (
        <Icon
          name={icon}
          color={tones[isCall ? 'error' : 'accent'].foreground}
          size={isCompact ? 26 : 32}
        />
      )}
      {isCompact ? texts : <View style={styles.text}>{texts}</View>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: LARGE_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    rowGap: 0,
    columnGap: 10,
    padding: 12,
  },
  // The caption wraps below the icon, where it has the tile's full width.
  compactTile: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 8,
    paddingVertical: 8,
  },
  caption: { width: '100%' },
  text: { flex: 1 },
});
