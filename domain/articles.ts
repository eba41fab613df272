import type { HouseholdAnswer, ProfileAnswers, Worry } from './tables';

export const ARTICLE_TOPICS = [
  'body',
  'safety',
  'family',
  'hazards',
  'home',
] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

export interface ArticleAudience {
  id: string;
  /** The article suits a household with any of these answers; omit it for all. */
  households?: readonly HouseholdAnswer[];
  worry?: Worry;
  /**
   * Never recommended or marked as read automatically, because another person
   * may inspect the phone.
   */
  isSensitive?: boolean;
}

type ReaderProfile = Pick<ProfileAnswers, 'household' | 'topWorry'>;

/**
 * Returns the first unread article for the household of `profile`, else for
 * its top worry, else for everyone; undefined when none is left.
 */
export function getRecommendedArticle<Article extends ArticleAudience>(
  articles: readonly Article[],
  { household, topWorry }: ReaderProfile,
  readArticleIds: readonly string[]
): Article | undefined {
  const candidates = articles.filter(
    ({ id, households, isSensitive }) =>
      !isSensitive &&
      !readArticleIds.includes(id) &&
      (households?.some(answer => household.includes(answer)) ?? true)
  );
  return (
    candidates.find(article => article.households) ??
    candidates.find(article => article.worry === topWorry) ??
    candidates[0]
  );
}
