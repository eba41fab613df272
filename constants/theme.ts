import { configureFonts } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { PALETTES, TONES } from './colors';
import type { Palette, Tone, ToneName } from './colors';
import { FONT_FAMILIES } from './typography';

type ColorScheme = keyof typeof PALETTES;

/** PaperProvider supplies the remaining fields of MD3Theme. */
export interface AppTheme extends Pick<MD3Theme, 'dark' | 'fonts'> {
  colors: MD3Theme['colors'] & Palette;
  tones: Record<ToneName, Tone>;
}

const fonts = configureFonts({
  config: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

function createTheme(scheme: ColorScheme): AppTheme {
  const palette = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts,
    tones: TONES[scheme],
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.accent,
      onTertiary: palette.onAccent,
      tertiaryContainer: palette.accentContainer,
      onTertiaryContainer: palette.onAccentContainer,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.outline,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const THEMES: Record<ColorScheme, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
