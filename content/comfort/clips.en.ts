import breathe1 from '@/assets/audio/breathe-1-en.m4a';
import breathe2 from '@/assets/audio/breathe-2-en.m4a';
import charm1 from '@/assets/audio/charm-1-en.m4a';
import charm2 from '@/assets/audio/charm-2-en.m4a';
import count1 from '@/assets/audio/count-1-en.m4a';
import count2 from '@/assets/audio/count-2-en.m4a';

import type { ComfortClips } from './ComfortClip';
import {
  createBreathingClip,
  createCountClip,
  createHummingClips,
} from './createClips';

const NUMBERS = [
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
];

export const COMFORT_CLIPS_EN: ComfortClips = {
  count: [
    createCountClip(count1, NUMBERS),
    createCountClip(count2, [...NUMBERS].reverse()),
  ],
  breathe: [
    createBreathingClip(
      breathe1,
      'Take a slow breath in.',
      'And gently let it go.'
    ),
    createBreathingClip(
      breathe2,
      'Breathe in through your nose.',
      'Breathe out, and relax your shoulders.'
    ),
  ],
  hum: createHummingClips('Hmm, hm-hm, hmm…'),
  charm: [
    {
      assetId: charm1,
      durationMs: 8500,
      cues: [
        { startMs: 0, text: 'All your worries, fly away.' },
        { startMs: 3700, text: 'You are not alone.' },
        { startMs: 5800, text: 'I am right here with you.' },
      ],
    },
    {
      assetId: charm2,
      durationMs: 8500,
      cues: [
        { startMs: 0, text: 'You have been so brave.' },
        { startMs: 3200, text: 'Rest with me for a while.' },
        { startMs: 6100, text: 'The morning will come.' },
      ],
    },
  ],
};
