import { createContext, use } from 'react';

import { THEMES } from '@/constants/theme';
import type { AppTheme } from '@/constants/theme';

export const ThemeContext = createContext<AppTheme>(THEMES.light);

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}
