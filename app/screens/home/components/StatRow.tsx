import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, TouchableCard } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ProgressRing } from '@/components/ProgressRing';
import { CARD_GAP } from '@/constants/layout';
import { useAppStore } from '@/contexts/StoreContext';
import { useDeferredAppStore } from '@/hooks/useDeferredAppStore';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useOpenBag } from '@/hooks/useOpenBag';
import { useTranslation } from '@/hooks/useTranslation';
import { selectProgress, selectStreakCount } from '@/store/selectors';

import { useEasedRatio } from '../hooks/useEasedRatio';

function BagRing({
  ratio,
  size,
}: {
  ratio: number;
  size: number;
}): ReactElement {
  return (
    <ProgressRing ratio={useEasedRatio(ratio)} size={size} strokeWidth={5}>
      <AppText
        variant="captionBold"
        allowFontScaling={false}
        style={styles.percent}
      >
        {Math.floor(ratio * 100)}%
      </AppText>
    </ProgressRing>
  );
}

export function StatRow(): ReactElement {
  const { t } = useTranslation();
  const openChecklist = useOpenBag('checklist');
  const size = useIsCompact() ? 44 : 52;
  const isStacked = useIsStacked();
  const streakCount = useAppStore(selectStreakCount);
  const bestCount = useAppStore(state => state.tables.streak.best);
  const { checkedCount, totalCount } = useDeferredAppStore(selectProgress);
  const cardStyle = [styles.card, !isStacked && styles.cell];
  return (
    <View style={[styles.stats, !isStacked && styles.row]}>
      <Card accessible style={cardStyle}>
        <IconBadge icon="fire" tone="accent" size={size} />
        <View style={styles.cell}>
          <AppText testID="streak-count" variant="heading">
            {streakCount}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('home.streak')}
          </AppText>
          {bestCount > streakCount && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('home.bestStreak', { count: bestCount })}
            </AppText>
          )}
        </View>
      </Card>
      <TouchableCard
        aria-label={t('bag.progress', { checkedCount, totalCount })}
        style={cardStyle}
        onPress={openChecklist}
      >
        <BagRing
          ratio={totalCount > 0 ? checkedCount / totalCount : 0}
          size={size}
        />
        <View style={styles.cell}>
          <AppText testID="bag-progress" variant="heading">
            {checkedCount}
            <AppText variant="caption" color="onSurfaceVariant">
              {` / ${totalCount}`}
            </AppText>
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('home.packed')}
          </AppText>
        </View>
      </TouchableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    paddingRight: 6,
    gap: 10,
  },
  cell: { flex: 1 },
  percent: { fontSize: 11 },
});
