import type { Language } from '@/domain/tables';

import { formatDate } from '../formatDate';
import { I18N_INSTANCES } from '../i18n';

export function formatYen(amountYen: number, language: Language): string {
  return I18N_INSTANCES[language].t('donations.amount', {
    amount: amountYen.toLocaleString('en-US'),
  });
}

/** Formats a DonationReport's `period`; equal months are shown once. */
export function formatPeriod(period: string, language: Language): string {
  const [first = '', last] = period
    .split('/')
    .map(month => formatDate(`${month}-01`, 'yearMonth', language));
  return first === last
    ? first
    : I18N_INSTANCES[language].t('donations.period', { first, last });
}
