import type { emergencyEn } from '../en/emergency';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const emergencyJa: JapaneseTranslation<typeof emergencyEn> = {};
