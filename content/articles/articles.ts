import type { Language } from '@/domain/tables';

import type { ArticleDefinition, ArticleSummary } from './ArticleDefinition';
import { ARTICLE_DEFINITIONS } from './catalog';
import type { ArticleId } from './catalog';
import summaries from './summaries.generated.json';

/** An article without its body, which only getArticleBody loads. */
export interface Article extends ArticleDefinition {
  id: ArticleId;
  summary: Record<Language, ArticleSummary>;
}

export const ARTICLES: readonly Article[] = ARTICLE_DEFINITIONS.map(
  definition => ({ ...definition, summary: summaries[definition.id] })
);

export function getArticle(articleId: ArticleId): Article {
  const article = ARTICLES.find(({ id }) => id === articleId);
  if (!article) throw new Error(`Unknown articleId "${articleId}"`);
  return article;
}

export function getItemArticles(itemId: string): Article[] {
  return ARTICLES.filter(({ itemIds }) => itemIds.some(id => id === itemId));
}
