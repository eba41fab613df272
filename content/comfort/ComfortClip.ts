export const COMFORT_MODES = ['count', 'breathe', 'hum', 'charm'] as const;
export type ComfortMode = (typeof COMFORT_MODES)[number];

/** A caption, shown from `startMs` until the next cue starts. */
export interface Cue {
  startMs: number;
  text: string;
  breath?: 'in' | 'out';
}

export interface ComfortClip {
  assetId: number;
  durationMs: number;
  /** In order; the first starts at 0. */
  cues: Cue[];
}

export type ComfortClips = Record<ComfortMode, ComfortClip[]>;
