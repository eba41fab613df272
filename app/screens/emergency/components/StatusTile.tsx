import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CARD_RADIUS } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import type { StatusKind } from '@/content/formatStatusMessage';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

const APPEARANCES = {
  safe: { icon: 'shield-check', background: 'success', text: 'onSuccess' },
  help: {
    icon: 'hand-back-right',
    background: 'emergency',
    text: 'onEmergency',
  },
} as const;

interface StatusTileProps {
  kind: StatusKind;
  onPress: (kind: StatusKind) => void;
}

export function StatusTile({ kind, onPress }: StatusTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const count = useAppStore(state => state.tables.contacts.length);
  const { icon, background, text } = APPEARANCES[kind];
  return (
    <Touchable
      testID={`sms-${kind}-button`}
      onPress={() => onPress(kind)}
      style={[
        styles.tile,
        isStacked && styles.stackedTile,
        { backgroundColor: colors[background], borderColor: colors.surface },
      ]}
    >
      <Icon name={icon} color={colors[text]} size={isCompact ? 36 : 48} />
      <AppText
        variant={isCompact ? 'heading' : 'title'}
        color={text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`emergency.${kind}`)}
      </AppText>
      <AppText
        variant="caption"
        color={text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count > 0
          ? t('emergency.recipients', { count })
          : t('emergency.noRecipients')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: CARD_RADIUS, borderWidth: 2, padding: 14 },
  stackedTile: { padding: 8 },
});
