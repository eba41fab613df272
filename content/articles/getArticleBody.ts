import type { Language } from '@/domain/tables';

import type { ArticleBody } from './ArticleDefinition';
import englishBodies from './bodies.en.generated.json';
import japaneseBodies from './bodies.ja.generated.json';
import type { ArticleId } from './catalog';

/** With inline requires, the bodies are not evaluated before the first call. */
export function getArticleBody(
  articleId: ArticleId,
  language: Language
): ArticleBody {
  return (language === 'ja' ? japaneseBodies : englishBodies)[articleId];
}
