import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MASCOT_COLORS } from '@/constants/colors';
import { NIGHT_COLORS } from '@/constants/comfortColors';
import type { IconName } from '@/constants/icons';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { COMFORT_MODES } from '@/content/comfort/ComfortClip';
import type { ComfortMode } from '@/content/comfort/ComfortClip';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

const ICONS: Record<ComfortMode, IconName> = {
  count: 'numeric',
  breathe: 'weather-windy',
  hum: 'music-note',
  charm: 'creation',
};

interface ModePickerProps {
  selectedMode: ComfortMode;
  onSelect: (mode: ComfortMode) => void;
}

export function ModePicker({
  selectedMode,
  onSelect,
}: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return (
    <View
      role="radiogroup"
      aria-label={t('comfort.modeGroup')}
      style={styles.row}
    >
      {COMFORT_MODES.map(mode => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'onAccent' : 'onSurface';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[
              styles.tile,
              !isCompact && styles.equalTile,
              isStacked && styles.stackedTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon name={ICONS[mode]} color={colors[color]} />
            <AppText
              variant="captionBold"
              color={color}
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`comfort.modes.${mode}.label`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: 64,
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: NIGHT_COLORS.tile,
  },
  equalTile: { flexBasis: 0 },
  stackedTile: { flexBasis: '45%' },
  selectedTile: { backgroundColor: MASCOT_COLORS.moon },
});
