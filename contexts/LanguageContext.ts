import { createContext, use } from 'react';

import type { Language } from '@/domain/tables';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}
