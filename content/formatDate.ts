import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';

import { toDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import type { Language } from '@/domain/tables';

const LOCALES = { en: enGB, ja };

const PATTERNS = {
  weekday: { en: 'EEEEEE', ja: 'E' },
  month: { en: 'MMM', ja: 'M月' },
  monthDay: { en: 'd MMM', ja: 'M月d日' },
  longMonthDay: { en: 'd MMMM', ja: 'M月d日' },
  weekdayMonthDay: { en: 'EEEE, d MMMM', ja: 'M月d日（E）' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  yearMonthDay: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  time: { en: 'HH:mm', ja: 'H:mm' },
  monthDayTime: { en: 'd MMM HH:mm', ja: 'M月d日 H:mm' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(
  value: LocalDate | Date,
  style: DateStyle,
  language: Language
): string {
  const date = typeof value === 'string' ? toDate(value) : value;
  return format(date, PATTERNS[style][language], { locale: LOCALES[language] });
}
