import type { recordsEn } from '../en/records';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const recordsJa: JapaneseTranslation<typeof recordsEn> = {};
