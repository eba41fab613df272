import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CARD_GAP, CARD_RADIUS } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useGutter } from '@/hooks/useGutter';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

/** Continues the emergency header, so its text scale is capped to leave room for the steps. */
export function TsunamiWarning({
  hasDescription,
}: {
  hasDescription: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gutter = useGutter();
  const isCompact = useIsCompact();
  return (
    <View
      style={[
        styles.band,
        { backgroundColor: colors.emergencyHeader, paddingHorizontal: gutter },
      ]}
    >
      <View style={[styles.card, { backgroundColor: colors.accent }]}>
        {!isCompact && (
          <Icon name="tsunami" color={colors.onAccent} size={40} />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="rowTitle"
            color="onAccent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('afterShaking.tsunami.title')}
          </AppText>
          {hasDescription && (
            <AppText
              variant="caption"
              color="onAccent"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('afterShaking.tsunami.description')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: 10 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1 },
});
