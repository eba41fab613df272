import { ArticleScreen } from '@/app/screens/articles/ArticleScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type ArticleParamList = {
  Article: { articleId: string };
};

export const ARTICLE_SCREENS: ScreenLoaders<ArticleParamList> = {
  Article: () => ArticleScreen,
};
