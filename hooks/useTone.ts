import type { Tone, ToneName } from '@/constants/colors';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Resolves a tone name in the current theme; a Tone is returned unchanged. */
export function useTone(tone: ToneName | Tone): Tone {
  const { tones } = useAppTheme();
  return typeof tone === 'string' ? tones[tone] : tone;
}
