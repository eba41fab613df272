import type { Language } from '@/domain/tables';

import { COMFORT_CLIPS_EN } from './clips.en';
import { COMFORT_CLIPS_JA } from './clips.ja';
import type { ComfortClips } from './ComfortClip';

export const COMFORT_CLIPS: Record<Language, ComfortClips> = {
  en: COMFORT_CLIPS_EN,
  ja: COMFORT_CLIPS_JA,
};
