import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import { Notice } from '@/components/Notice';
import { CARD_GAP } from '@/constants/layout';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '@/domain/cycle';
import type { CycleForecast } from '@/domain/cycle';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { useRangeFormatter } from '../hooks/useRangeFormatter';
import { selectCycleSummary } from '../selectors';

function Figure({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <View style={styles.value}>{children}</View>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {label}
      </AppText>
    </View>
  );
}

function FigureRow({
  averageDays,
  forecast,
}: {
  averageDays: number;
  forecast: CycleForecast | null;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatRange = useRangeFormatter();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return (
    <View style={[styles.figures, !isStacked && styles.figureRow]}>
      <Figure label={t('records.summary.average')}>
        <AppText variant="title">
          <Text testID="average-cycle-length">{averageDays}</Text>
          <AppText variant="caption" color="onSurfaceVariant">
            {` ${t('records.summary.dayUnit')}`}
          </AppText>
        </AppText>
      </Figure>
      <View
        style={[styles.divider, { backgroundColor: colors.outlineVariant }]}
      />
      <Figure label={t('records.summary.next')}>
        <AppText variant={isCompact ? 'subheading' : 'heading'} isCentered>
          {forecast
            ? formatRange(forecast.windowStart, forecast.windowEnd)
            : t('records.summary.noDate')}
        </AppText>
      </Figure>
    </View>
  );
}

function RecordPrompt({ entryCount }: { entryCount: number }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const isFirstRecord = entryCount === 1;
  return (
    <View style={styles.prompt}>
      {!isStacked && (
        <MascotDisc
          pose={isFirstRecord ? 'happy' : 'puzzled'}
          size={isCompact ? 64 : 88}
        />
      )}
      <View style={styles.promptText}>
        <AppText role="heading" variant="subheading">
          {t('records.summary.addAnother')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {isFirstRecord
            ? t('records.summary.oneRecord')
            : t('records.summary.noValidCycle', {
                min: MIN_CYCLE_DAYS,
                max: MAX_CYCLE_DAYS,
              })}
        </AppText>
      </View>
    </View>
  );
}

/** The average cycle and the next window, or a prompt for another record. */
export function SummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { entries, averageDays, forecast } = useAppStore(selectCycleSummary);
  return (
    <Card>
      {averageDays === null ? (
        <RecordPrompt entryCount={entries.length} />
      ) : (
        <FigureRow averageDays={averageDays} forecast={forecast} />
      )}
      <Notice text={t('records.summary.notMedical')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 8 },
  figureRow: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  value: { flexGrow: 1, justifyContent: 'center' },
  divider: { minWidth: 1, minHeight: 1 },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  promptText: { flex: 1, gap: 2 },
});
