import { memo } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import {
  LONG_LIST_WINDOW_SIZE,
  useListProps,
} from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { useAppStore } from '@/contexts/StoreContext';
import type { PeriodDraft } from '@/domain/periodEntry';
import { useTranslation } from '@/hooks/useTranslation';

import { selectCycleSummary } from '../selectors';
import { Overview } from './Overview';
import { PeriodRow } from './PeriodRow';

/** The rows that fit below the cards on a typical phone; more follow in batches. */
const INITIAL_ROW_COUNT = 3;
const MIN_SCALE_DAYS = 32;

interface PeriodLogProps {
  hasFab: boolean;
  onEdit: (draft: PeriodDraft) => void;
}

export const PeriodLog = memo(function PeriodLog({
  hasFab,
  onEdit,
}: PeriodLogProps): ReactElement {
  const { t } = useTranslation();
  const listProps = useListProps(hasFab);
  const today = useAppStore(state => state.today);
  const { entries, recentLengths, outlierThresholdDays } =
    useAppStore(selectCycleSummary);
  const scaleDays = Math.max(MIN_SCALE_DAYS, ...recentLengths);
  return (
    <FlatList
      {...listProps}
      windowSize={LONG_LIST_WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      data={entries}
      keyExtractor={entry => String(entry.id)}
      ListHeaderComponent={
        <>
          <TiltedBand />
          <Overview onAdd={() => onEdit({ startDate: today })} />
          {entries.length > 0 && (
            <CardSegment isFirst>
              <AppText role="heading" variant="subheading" style={styles.title}>
                {t('records.log.title')}
              </AppText>
            </CardSegment>
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <PeriodRow
          entry={item}
          nextStart={entries[index - 1]?.startDate}
          today={today}
          scaleDays={scaleDays}
          outlierThresholdDays={outlierThresholdDays}
          isLast={index === entries.length - 1}
          onEdit={onEdit}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  title: { paddingVertical: 14 },
});
