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

/** Returns the title and keyword matches of `typedQuery`, then the body matches. */
export function searchArticles(
  articles: readonly Article[],
  typedQuery: string,
  language: Language
): ArticleMatch[] {
  // The iOS keyboard inserts U+2019 where the articles have U+0027.
  const query = typedQuery.replace(/’/g, "'");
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
