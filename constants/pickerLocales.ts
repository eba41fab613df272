import { enGB, ja, registerTranslation } from 'react-native-paper-dates';

import type { Language } from '@/domain/tables';

/** The `locale` prop of a react-native-paper-dates picker, by app language. */
export const PICKER_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  ja: 'ja',
};

registerTranslation(PICKER_LOCALES.en, enGB);
registerTranslation(PICKER_LOCALES.ja, ja);
