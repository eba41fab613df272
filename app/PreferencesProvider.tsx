import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { THEMES } from '@/constants/theme';
import { resolveLanguage } from '@/content/i18n';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { ThemeContext } from '@/contexts/ThemeContext';

/** Provides the theme and the language, from the settings or else the device. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { localeProvider } = useServices();
  const languagePreference = useAppStore(
    state => state.tables.settings.language
  );
  const themeMode = useAppStore(
    state => state.tables.settings.themeMode ?? 'system'
  );
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const language = resolveLanguage(
    languagePreference,
    localeProvider.getLanguageTags()
  );
  const theme = THEMES[themeMode === 'system' ? deviceScheme : themeMode];
  return (
    <LanguageContext value={language}>
      <ThemeContext value={theme}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </ThemeContext>
    </LanguageContext>
  );
}
