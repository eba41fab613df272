import type { comfortEn } from '../en/comfort';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const comfortJa: JapaneseTranslation<typeof comfortEn> = {};
