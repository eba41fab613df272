import { toDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

const YEAR_MONTH_LENGTH = 'yyyy-MM'.length;

type RangeFormatter = (start: LocalDate, end?: LocalDate | null) => string;

/** Formats a date range without the year, naming a shared month once. */
export function useRangeFormatter(): RangeFormatter {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return (start, end) => {
    if (!end)
      return t('records.range.open', { start: formatDate(start, 'monthDay') });
    if (end === start) return formatDate(start, 'monthDay');
    if (end.startsWith(start.slice(0, YEAR_MONTH_LENGTH))) {
      return t('records.range.sameMonth', {
        month: formatDate(start, 'month'),
        startDay: toDate(start).getDate(),
        endDay: toDate(end).getDate(),
      });
    }
    return t('records.range.differentMonths', {
      start: formatDate(start, 'monthDay'),
      end: formatDate(end, 'monthDay'),
    });
  };
}
