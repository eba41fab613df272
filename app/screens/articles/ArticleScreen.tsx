import type { ReactElement } from 'react';

import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { getArticle } from '@/content/articles/articles';
import type { ArticleId } from '@/content/articles/catalog';
import { useTranslation } from '@/hooks/useTranslation';

import { ArticleContent } from './components/ArticleContent';

interface ArticleScreenProps {
  route: { params: { articleId: ArticleId } };
}

export function ArticleScreen({ route }: ArticleScreenProps): ReactElement {
  const { t } = useTranslation();
  const article = getArticle(route.params.articleId);
  return (
    <Screen
      header={
        <BandHeader
          title={t(`articles.topics.${article.topic}`)}
          hasBackButton
        />
      }
    >
      {/* The key resets the scroll position when a link opens another article. */}
      <ArticleContent key={article.id} article={article} />
    </Screen>
  );
}
