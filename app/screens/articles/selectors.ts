import { ARTICLES } from '@/content/articles/articles';
import type { Article } from '@/content/articles/articles';
import { getRecommendedArticle } from '@/domain/articles';
import type { AppState } from '@/store/AppState';

export function selectIsRead({ tables }: AppState, articleId: string): boolean {
  return tables.settings.readArticleIds?.includes(articleId) ?? false;
}

export function selectRecommendedArticle({
  tables: { profile, settings },
}: AppState): Article | undefined {
  return profile
    ? getRecommendedArticle(ARTICLES, profile, settings.readArticleIds ?? [])
    : undefined;
}
