import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import { useAppStore } from '@/contexts/StoreContext';
import { coversDate, getCycleDay, isPeriodOngoing } from '@/domain/periodEntry';
import { useThrottledPress } from '@/hooks/useThrottledPress';
import { useTranslation } from '@/hooks/useTranslation';

import { usePeriodActions } from '../hooks/usePeriodActions';
import { selectCycleSummary } from '../selectors';

/** Records today as the start or the end of a period with one tap. */
export function QuickEntryCard(): ReactElement {
  const { t } = useTranslation();
  const today = useAppStore(state => state.today);
  const { entries, averageDays, forecast } = useAppStore(selectCycleSummary);
  const { startToday, endToday } = usePeriodActions();
  const throttlePress = useThrottledPress();
  const [latestEntry] = entries;

  if (latestEntry && isPeriodOngoing(latestEntry, today)) {
    const day = getCycleDay(latestEntry, today);
    return (
      <Card style={styles.card}>
        <RowContent
          icon="water"
          iconTone="rose"
          title={t('records.today.ongoing', { day })}
        />
        <Button
          label={t('records.today.end')}
          icon="check-bold"
          variant="tonal"
          onPress={() => throttlePress(() => endToday(latestEntry))}
        />
      </Card>
    );
  }
  if (entries.some(entry => coversDate(entry, today))) {
    return (
      <Card style={styles.card}>
        <RowContent
          icon="check-bold"
          iconTone="rose"
          title={t('records.today.recorded')}
        />
      </Card>
    );
  }
  const isOverdue = averageDays !== null && !forecast;
  return (
    <Card style={styles.card}>
      <RowContent
        icon="calendar-heart"
        iconTone="rose"
        title={t('records.today.idle')}
        description={isOverdue ? t('records.today.overdue') : undefined}
      />
      <Button
        label={t('records.today.start')}
        icon="water"
        onPress={() => throttlePress(startToday)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
});
