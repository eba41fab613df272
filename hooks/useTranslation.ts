import type { i18n } from 'i18next';

import { I18N_INSTANCES } from '@/content/i18n';
import { useLanguage } from '@/contexts/LanguageContext';

/** Each language has its own instance, so `t` changes only with the language. */
export function useTranslation(): Pick<i18n, 't'> {
  return I18N_INSTANCES[useLanguage()];
}
