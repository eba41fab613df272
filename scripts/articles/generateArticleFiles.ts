import { readFileSync } from 'node:fs';

import { ARTICLE_DEFINITIONS } from '@/content/articles/catalog';
import type { Language } from '@/domain/tables';

import { compileArticle } from './compileArticle';
import type { CompiledArticle } from './compileArticle';

const ARTICLE_DIRECTORY = 'content/articles';

function compileFile(articleId: string, language: Language): CompiledArticle {
  const path = `${ARTICLE_DIRECTORY}/markdown/${articleId}.${language}.md`;
  try {
    return compileArticle(readFileSync(path, 'utf8'), language);
  } catch (cause) {
    throw new Error(`Compiling ${path} failed`, { cause });
  }
}

/** Returns the JSON value of each generated file, keyed by its path. */
export function generateArticleFiles(): Record<string, object> {
  const articles = ARTICLE_DEFINITIONS.map(({ id }) => ({
    id,
    en: compileFile(id, 'en'),
    ja: compileFile(id, 'ja'),
  }));
  const indexById = (
    getValue: (article: Record<Language, CompiledArticle>) => object
  ): object =>
    Object.fromEntries(
      articles.map(article => [article.id, getValue(article)])
    );

  return {
    [`${ARTICLE_DIRECTORY}/summaries.generated.json`]: indexById(
      ({ en, ja }) => ({ en: en.summary, ja: ja.summary })
    ),
    [`${ARTICLE_DIRECTORY}/bodies.en.generated.json`]: indexById(
      ({ en }) => en.body
    ),
    [`${ARTICLE_DIRECTORY}/bodies.ja.generated.json`]: indexById(
      ({ ja }) => ja.body
    ),
  };
}
