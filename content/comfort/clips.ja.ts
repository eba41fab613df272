import breathe1 from '@/assets/audio/breathe-1-ja.m4a';
import breathe2 from '@/assets/audio/breathe-2-ja.m4a';
import charm1 from '@/assets/audio/charm-1-ja.m4a';
import charm2 from '@/assets/audio/charm-2-ja.m4a';
import count1 from '@/assets/audio/count-1-ja.m4a';
import count2 from '@/assets/audio/count-2-ja.m4a';

import type { ComfortClips } from './ComfortClip';
import {
  createBreathingClip,
  createCountClip,
  createHummingClips,
} from './createClips';

const NUMBERS = [
  'ひとつ',
  'ふたつ',
  'みっつ',
  'よっつ',
  'いつつ',
  'むっつ',
  'ななつ',
  'やっつ',
  'ここのつ',
  'とお',
];

export const COMFORT_CLIPS_JA: ComfortClips = {
  count: [
    createCountClip(count1, NUMBERS),
    createCountClip(count2, [...NUMBERS].reverse()),
  ],
  breathe: [
    createBreathingClip(breathe1, 'いきを、すって。', 'ゆっくり、はいて。'),
    createBreathingClip(
      breathe2,
      'はなから、すって。',
      'かたの ちからを、\nぬいて。'
    ),
  ],
  hum: createHummingClips('ふーん、ふんふーん…'),
  charm: [
    {
      assetId: charm1,
      durationMs: 8400,
      cues: [
        { startMs: 0, text: 'こわいの、こわいの、\nとんでいけ。' },
        { startMs: 4600, text: 'だいじょうぶ。' },
        { startMs: 6200, text: 'そばにいるよ。' },
      ],
    },
    {
      assetId: charm2,
      durationMs: 9000,
      cues: [
        { startMs: 0, text: 'よく、がんばったね。' },
        { startMs: 3300, text: 'すこし、やすもう。' },
        { startMs: 5700, text: 'あさは、きっと くるよ。' },
      ],
    },
  ],
};
