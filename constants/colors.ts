/** A tinted background and the colour of the text or icon on it. */
export interface Tone {
  container: string;
  foreground: string;
}

const LIGHT_TONES = {
  primary: { container: '#D9F0FA', foreground: '#00659B' },
  accent: { container: '#FFF1CC', foreground: '#7A4B00' },
  error: { container: '#FDE7E7', foreground: '#A31515' },
  neutral: { container: '#EAF0F5', foreground: '#52616D' },
  rose: { container: '#FCE6EE', foreground: '#A3285A' },
  green: { container: '#DDF3E4', foreground: '#166B3F' },
  violet: { container: '#E9E3FA', foreground: '#5B3BB0' },
  teal: { container: '#D7F2F0', foreground: '#0B6661' },
  orange: { container: '#FFE8D9', foreground: '#94420B' },
  indigo: { container: '#E1E8FB', foreground: '#3049A3' },
} satisfies Record<string, Tone>;

export type ToneName = keyof typeof LIGHT_TONES;

const DARK_TONES: Record<ToneName, Tone> = {
  primary: { container: '#0F3A4A', foreground: '#7FDCEF' },
  accent: { container: '#3D2F0B', foreground: '#FFD45E' },
  error: { container: '#451717', foreground: '#FFB4AB' },
  neutral: { container: '#2B3035', foreground: '#B4BFC8' },
  rose: { container: '#40202D', foreground: '#FFB0CB' },
  green: { container: '#163A27', foreground: '#8FDDB0' },
  violet: { container: '#30264F', foreground: '#CDBCFF' },
  teal: { container: '#123A38', foreground: '#84DDD6' },
  orange: { container: '#452814', foreground: '#FFBE94' },
  indigo: { container: '#222C52', foreground: '#B4C5FF' },
};

export const TONES = { light: LIGHT_TONES, dark: DARK_TONES };

const LIGHT_PALETTE = {
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9F0FA',
  onPrimaryContainer: '#023E5F',
  background: '#F5F9FC',
  surface: '#FFFFFF',
  surfaceVariant: '#EAF0F5',
  onSurface: '#14212B',
  onSurfaceVariant: '#52616D',
  outline: '#7A8894',
  outlineVariant: '#DCE5EC',
  inverseSurface: '#14212B',
  inverseOnSurface: '#F2F5F7',
  inversePrimary: '#7FDCEF',
  headerBackground: '#0077B6',
  onHeader: '#FFFFFF',
  emergency: '#D32F2F',
  emergencyHeader: '#8B0000',
  onEmergency: '#FFFFFF',
  error: '#A31515',
  onError: '#FFFFFF',
  errorContainer: '#FDE7E7',
  onErrorContainer: '#A31515',
  success: '#1B7F4B',
  onSuccess: '#FFFFFF',
  accent: '#FFB703',
  onAccent: '#3D2600',
  accentContainer: '#FFF1CC',
  onAccentContainer: '#7A4B00',
  periodContainer: '#FCE6EE',
  onPeriodContainer: '#A3285A',
  mascotBackground: '#D9F0FA',
  speechBubble: '#FFFFFF',
  onSpeechBubble: '#14212B',
  backdrop: 'rgba(8, 20, 30, 0.55)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  primary: '#48CAE4',
  onPrimary: '#002733',
  primaryContainer: '#0F3A4A',
  onPrimaryContainer: '#BDEBF7',
  background: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2B3035',
  onSurface: '#F2F5F7',
  onSurfaceVariant: '#A9B4BD',
  outline: '#7F8B95',
  outlineVariant: '#30353A',
  inverseSurface: '#F2F5F7',
  inverseOnSurface: '#14212B',
  inversePrimary: '#00659B',
  headerBackground: '#0A3A57',
  emergencyHeader: '#4A0000',
  error: '#FFB4AB',
  onError: '#451717',
  errorContainer: '#451717',
  onErrorContainer: '#FFB4AB',
  accentContainer: '#3D2F0B',
  onAccentContainer: '#FFD45E',
  periodContainer: '#40202D',
  onPeriodContainer: '#FFB0CB',
  mascotBackground: '#FFE9A8',
  speechBubble: '#F2F5F7',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SHARE_CARD_BACKGROUND = '#FFF7E3';

/** The same in both themes. */
export const MASCOT_COLORS = {
  fur: '#23262F',
  furHighlight: '#353A48',
  pupil: '#15171D',
  eye: '#FFD45E',
  ear: '#F2A9B4',
  cheek: '#F27C92',
  mouth: '#C9CEDB',
  whisker: '#8A92A6',
  scarf: '#FFB703',
  scarfFold: '#F09A00',
  prop: '#0077B6',
  propShade: '#023E5F',
  white: '#FFFFFF',
  moon: '#FFE9A8',
} as const;
