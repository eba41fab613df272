import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getStreakWeek } from '@/domain/streak';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

export function StreakWeek(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const size = useIsCompact() ? 32 : 38;
  const streak = useAppStore(state => state.tables.streak);
  const today = useAppStore(state => state.today);
  const completedTone = {
    container: colors.accent,
    foreground: colors.onAccent,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.streakLabel', { count: streak.current })}
      style={styles.week}
    >
      {getStreakWeek(streak, today).map(({ date, isCompleted }) => (
        <View key={date} style={styles.day}>
          <IconBadge
            icon={isCompleted ? 'paw' : 'circle-small'}
            tone={isCompleted ? completedTone : 'neutral'}
            size={size}
          />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 2 },
});
