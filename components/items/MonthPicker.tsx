import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { ChoiceChip } from '../ChoiceChip';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
/** Long-life food is labelled up to 25 years ahead. */
const MAX_YEARS_AHEAD = 25;

interface YearMonth {
  year: number;
  /** From 1 to 12. */
  month: number;
}

interface MonthPickerProps {
  currentYear: number;
  value: YearMonth;
  onChange: (value: YearMonth) => void;
}

export function MonthPicker({
  currentYear,
  value,
  onChange,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isStacked = useIsStacked();
  const [initialYear] = useState(value.year);
  const [yearList, setYearList] = useState<ScrollView | null>(null);
  const years = Array.from(
    { length: MAX_YEARS_AHEAD + 2 },
    (_, index) => currentYear - 1 + index
  );
  if (!years.includes(initialYear)) years.unshift(initialYear);

  return (
    <View style={styles.picker}>
      <ScrollView
        ref={setYearList}
        horizontal
        role="radiogroup"
        aria-label={t('expiry.year')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.years}
      >
        {years.map(year => (
          <ChoiceChip
            key={year}
            label={String(year)}
            isSelected={year === value.year}
            onPress={() => onChange({ ...value, year })}
            onLayout={({ nativeEvent }) => {
              // The previous year stays visible before the initial one.
              if (year !== initialYear - 1) return;
              yearList?.scrollTo({
                x: nativeEvent.layout.x,
                animated: false,
              });
            }}
            style={styles.year}
          />
        ))}
      </ScrollView>
      <Divider bold />
      <View
        role="radiogroup"
        aria-label={t('expiry.month')}
        style={styles.months}
      >
        {MONTHS.map(month => (
          <ChoiceChip
            key={month}
            label={formatDate(new Date(value.year, month - 1), 'month')}
            isSelected={month === value.month}
            onPress={() => onChange({ ...value, month })}
            style={[styles.month, isStacked && styles.wideMonth]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 10 },
  years: { gap: 6 },
  year: { paddingHorizontal: 12 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  month: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 4 },
  wideMonth: { flexBasis: '30%' },
});
