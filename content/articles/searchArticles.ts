import type { Language } from '@/domain/tables';
import { matchesQuery } from '@/domain/text';

import type { Article } from './articles';
import { getArticleBody } from './getArticleBody';
import { getPlainText } from './getPlainText';

const SENTENCE_BOUNDARY_PATTERN = /([.?!] |。)/g;

export interface ArticleMatch {
  article: Article;
  /** The first sentence that matches, when the title and keywords do not. */
  excerpt?: string;
}

/** Returns the title and keyword matches of `query`, then the body matches. */
export function searchArticles(
  articles: readonly Article[],
  query: string,
  language: Language
): ArticleMatch[] {
  const titleMatches: ArticleMatch[] = [];
  const bodyMatches: ArticleMatch[] = [];
  for (const article of articles) {
    const titleText = `${article.summary[language].title} ${article.keywords}`;
    if (matchesQuery(titleText, query)) {
      titleMatches.push({ article });
      continue;
    }
    const { sections } = getArticleBody(article.id, language);
    const bodyText = getPlainText(sections.join(''));
    if (!matchesQuery(`${titleText} ${bodyText}`, query)) continue;
    const excerpt = bodyText
      .replace(SENTENCE_BOUNDARY_PATTERN, '$1\n')
      .split('\n')
      .find(sentence => matchesQuery(sentence, query));
    bodyMatches.push({ article, excerpt: excerpt?.trim() });
  }
  return [...titleMatches, ...bodyMatches];
}
