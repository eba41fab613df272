import type { articlesEn } from '../en/articles';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const articlesJa: JapaneseTranslation<typeof articlesEn> = {};
