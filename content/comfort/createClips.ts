import hum1 from '@/assets/audio/hum-1.m4a';
import hum2 from '@/assets/audio/hum-2.m4a';

import type { ComfortClip, Cue } from './ComfortClip';

const COUNT_LEAD_IN_MS = 400;
const COUNT_INTERVAL_MS = 1800;
const BREATH_CYCLE_COUNT = 3;
export const BREATH_DURATIONS_MS = { in: 4000, out: 6000 };
const BREATH_CYCLE_MS = BREATH_DURATIONS_MS.in + BREATH_DURATIONS_MS.out;

export function createCountClip(assetId: number, words: string[]): ComfortClip {
  const cues = words.map((text, index) => ({
    startMs: index === 0 ? 0 : COUNT_LEAD_IN_MS + index * COUNT_INTERVAL_MS,
    text,
  }));
  return { assetId, durationMs: 20_000, cues };
}

export function createBreathingClip(
  assetId: number,
  inhaleText: string,
  exhaleText: string
): ComfortClip {
  const cues = Array.from({ length: BREATH_CYCLE_COUNT }, (_, index): Cue[] => {
    const startMs = index * BREATH_CYCLE_MS;
    const exhaleStartMs = startMs + BREATH_DURATIONS_MS.in;
    return [
      { startMs, text: inhaleText, breath: 'in' },
      { startMs: exhaleStartMs, text: exhaleText, breath: 'out' },
    ];
  }).flat();
  return { assetId, durationMs: BREATH_CYCLE_COUNT * BREATH_CYCLE_MS, cues };
}

/** The melodies have no words, so both languages share them. */
export function createHummingClips(text: string): ComfortClip[] {
  return [hum1, hum2].map(assetId => ({
    assetId,
    durationMs: 16_000,
    cues: [{ startMs: 0, text }],
  }));
}
