/** In the order of the Tokyo Fire Department's ten points. */
export const AFTER_SHAKING_STEPS = [
  'protect',
  'fire',
  'shoes',
  'exit',
  'walls',
  'people',
  'rescue',
  'information',
  'utilities',
  'evacuate',
] as const;

export type AfterShakingStep = (typeof AFTER_SHAKING_STEPS)[number];
