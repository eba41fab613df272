import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppTheme } from '@/contexts/ThemeContext';
import { MAX_CYCLE_DAYS, measureCycle } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import { getCycleDay, isPeriodOngoing } from '@/domain/periodEntry';
import type { PeriodDraft } from '@/domain/periodEntry';
import type { PeriodEntry } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

import { useRangeFormatter } from '../hooks/useRangeFormatter';
import { CycleBar } from './CycleBar';

interface PeriodRowProps {
  entry: PeriodEntry;
  /** The start of the following period; undefined for the latest entry. */
  nextStart: LocalDate | undefined;
  today: LocalDate;
  scaleDays: number;
  outlierThresholdDays: number;
  isLast: boolean;
  onEdit: (draft: PeriodDraft) => void;
}

export const PeriodRow = memo(function PeriodRow({
  entry,
  nextStart,
  today,
  scaleDays,
  outlierThresholdDays,
  isLast,
  onEdit,
}: PeriodRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatRange = useRangeFormatter();
  const { startDate, endDate } = entry;
  const year = startDate.slice(0, 'yyyy'.length);
  const hasYearHeading = !(nextStart ?? today).startsWith(year);

  const cycle = nextStart
    ? measureCycle(startDate, nextStart, outlierThresholdDays)
    : null;
  const cycleDays = cycle?.lengthDays ?? getCycleDay(entry, today);
  const missedStart = cycle?.missedStart;
  const isOngoing = !cycle && isPeriodOngoing(entry, today);
  const lastDate = endDate ?? (isOngoing ? today : startDate);

  function formatLength(): string | null {
    if (cycle) return t('records.log.cycleLength', { count: cycleDays });
    const isCurrent = cycleDays >= 1 && cycleDays <= MAX_CYCLE_DAYS;
    return isCurrent ? t('records.log.cycleDay', { day: cycleDays }) : null;
  }

  return (
    <CardSegment isLast={isLast}>
      {hasYearHeading && (
        <AppText
          role="heading"
          variant="captionBold"
          color="onPeriodContainer"
          style={styles.year}
        >
          {t('records.log.year', { year })}
        </AppText>
      )}
      <Touchable
        accessibilityHint={t('records.log.editHint')}
        onPress={() => onEdit(entry)}
        style={styles.row}
      >
        <View style={styles.content}>
          <View style={styles.labels}>
            <AppText variant="rowTitle">
              {formatRange(startDate, endDate)}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {formatLength()}
            </AppText>
          </View>
          <CycleBar
            cycleDays={cycleDays}
            periodDays={getCycleDay(entry, lastDate)}
            scaleDays={scaleDays}
          />
          {cycle && !cycle.isValid && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('records.log.notAveraged')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color={colors.outline} size={20} />
      </Touchable>
      {missedStart ? (
        <Button
          label={t('records.log.missed')}
          icon="calendar-plus"
          variant="tonal"
          isSmall
          onPress={() => onEdit({ startDate: missedStart })}
          style={styles.missedButton}
        />
      ) : null}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  year: { paddingTop: 10, marginBottom: -8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: -4,
    paddingTop: 11,
    paddingBottom: 14,
  },
  content: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  missedButton: { alignSelf: 'flex-start', marginBottom: 12 },
});
