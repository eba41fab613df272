import { marked } from 'marked';

import type {
  ArticleBody,
  ArticleSummary,
} from '@/content/articles/ArticleDefinition';
import { getPlainText } from '@/content/articles/getPlainText';
import { SOURCES } from '@/content/sources/sources';
import type { Language } from '@/domain/tables';
import { countCodePoints } from '@/domain/text';

const CITATION_PATTERN = /[ \u3000]*\[(S\d+)\]/g;
const ARTICLE_PATTERN = /^<h1>(.+?)<\/h1>(<p>.+)$/;
const SUPPORTED_TAGS = ['p', 'h2', 'ul', 'ol', 'li', 'strong', 'blockquote'];
const ENGLISH_WORDS_PER_MINUTE = 200;
const JAPANESE_CHARACTERS_PER_MINUTE = 450;

export interface CompiledArticle {
  summary: ArticleSummary;
  body: ArticleBody;
}

function getSourceIds(markdown: string): string[] {
  const citedIds = [...markdown.matchAll(CITATION_PATTERN)].map(([, id]) => id);
  const registeredIds = SOURCES.map(({ id }) => id);
  const unknownId = citedIds.find(id => id && !registeredIds.includes(id));
  if (unknownId) throw new Error(`Unknown source id "${unknownId}"`);
  if (citedIds.length === 0) throw new Error('No citation marker found');
  return registeredIds.filter(id => citedIds.includes(id));
}

function convertToHtml(markdown: string, language: Language): string {
  return (
    marked
      .parse(markdown.replace(CITATION_PATTERN, ''), { async: false })
      .replace(/\n(?=<(?!strong)|$)/g, '')
      // Japanese has no space at a soft line break.
      .replace(/\n/g, language === 'ja' ? '' : ' ')
  );
}

function validateHtml(html: string): void {
  for (const [, tagName = ''] of html.matchAll(/<(\w+)/g)) {
    if (!SUPPORTED_TAGS.includes(tagName))
      throw new Error(`Unsupported element <${tagName}>`);
  }
}

/** CommonMark leaves `**` unconverted between punctuation and a Japanese letter. */
function validateText(text: string): void {
  const line = text.split('\n').find(line => /\*\*|\[S\d/.test(line));
  if (line) throw new Error(`Unconverted "**" or citation marker in "${line}"`);
}

function getReadMinutes(text: string, language: Language): number {
  const minutes =
    language === 'ja'
      ? countCodePoints(text.replace(/\s/g, '')) /
        JAPANESE_CHARACTERS_PER_MINUTE
      : text.split(/\s+/).length / ENGLISH_WORDS_PER_MINUTE;
  return Math.max(1, Math.round(minutes));
}

/** Converts one article; throws if `markdown` is outside the supported format. */
export function compileArticle(
  markdown: string,
  language: Language
): CompiledArticle {
  const sourceIds = getSourceIds(markdown);
  const [, titleHtml, html] =
    ARTICLE_PATTERN.exec(convertToHtml(markdown, language)) ?? [];
  if (!titleHtml || !html)
    throw new Error('Expected "# Title" followed by an opening paragraph');
  validateHtml(html);
  const text = getPlainText(html);
  validateText(text);

  return {
    summary: {
      title: getPlainText(titleHtml),
      minutes: getReadMinutes(text, language),
    },
    body: { sections: html.split(/(?=<h2>)/), sourceIds },
  };
}
