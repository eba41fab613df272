import { formatDate } from '@/content/formatDate';
import type { DateStyle } from '@/content/formatDate';
import { useLanguage } from '@/contexts/LanguageContext';
import type { LocalDate } from '@/domain/dates';

type DateFormatter = (value: LocalDate | Date, style: DateStyle) => string;

export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return (value, style) => formatDate(value, style, language);
}
