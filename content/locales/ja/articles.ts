import type { articlesEn } from '../en/articles';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const articlesJa: JapaneseTranslation<typeof articlesEn> = {
  sources: { description: '{{text}}（ページ名ではなく、内容の説明です）' },
};
