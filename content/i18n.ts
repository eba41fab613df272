// Hermes lacks Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';

import { LANGUAGES } from '@/domain/tables';
import type { Language } from '@/domain/tables';

import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language, translation: object): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Output goes to React text nodes and plain-text messages, never to HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const I18N_INSTANCES: Record<Language, i18n> = {
  en: createI18n('en', en),
  ja: createI18n('ja', ja),
};

/** Returns `preference`, else the first supported device language, else English. */
export function resolveLanguage(
  preference: Language | null | undefined,
  languageTags: readonly string[]
): Language {
  const deviceLanguage = languageTags
    .map(tag => LANGUAGES.find(language => tag.split('-')[0] === language))
    .find(Boolean);
  return preference ?? deviceLanguage ?? 'en';
}
