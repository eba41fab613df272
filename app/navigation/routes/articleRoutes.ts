import { ArticleScreen } from '@/app/screens/articles/ArticleScreen';
import type { ArticleId } from '@/content/articles/catalog';

import type { ScreenLoaders } from '../ScreenLoaders';

export type ArticleParamList = {
  Article: { articleId: ArticleId };
};

export const ARTICLE_SCREENS: ScreenLoaders<ArticleParamList> = {
  Article: () => ArticleScreen,
};
