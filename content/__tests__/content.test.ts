import { readFileSync, readdirSync } from 'node:fs';

import { CATEGORIES } from '@/domain/items';
import { LANGUAGES } from '@/domain/tables';
import { generateArticleFiles } from '@/scripts/articles/generateArticleFiles';

import { ARTICLES } from '../articles/articles';
import { getArticleBody } from '../articles/getArticleBody';
import { BUNDLED_ITEMS } from '../items/bagItems';
import { SOURCES } from '../sources/sources';

const JAPANESE_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

const getIds = rows => rows.map(({ id }) => id);
const countUniqueIds = rows => new Set(getIds(rows)).size;

function expectLanguage({ en, ja }) {
  expect(en).toMatch(/[a-z]/i);
  expect(ja).toMatch(JAPANESE_PATTERN);
}

describe('items', () => {
  it('has 51 items with unique ids', () => {
    expect(BUNDLED_ITEMS).toHaveLength(51);
    expect(countUniqueIds(BUNDLED_ITEMS)).toBe(51);
  });

  it('gives each item its own icon', () => {
    expect(new Set(BUNDLED_ITEMS.map(item => item.icon)).size).toBe(51);
  });

  it('uses each of the 8 categories', () => {
    expect(CATEGORIES).toHaveLength(8);
    expect(new Set(BUNDLED_ITEMS.map(item => item.category))).toEqual(
      new Set(CATEGORIES)
    );
  });

  it('numbers baseOrder from 1 to 51', () => {
    expect(new Set(BUNDLED_ITEMS.map(item => item.baseOrder))).toEqual(
      new Set(BUNDLED_ITEMS.map((_item, index) => index + 1))
    );
  });

  it.each(BUNDLED_ITEMS)('$id is complete in both languages', ({ text }) => {
    for (const field of ['title', 'guide', 'reason'])
      expectLanguage({ en: text.en[field], ja: text.ja[field] });
  });

  it.each(BUNDLED_ITEMS)('$id cites registered sources', ({ sourceIds }) => {
    expect(sourceIds).not.toHaveLength(0);
    expect(getIds(SOURCES)).toEqual(expect.arrayContaining(sourceIds));
  });
});

describe('articles', () => {
  it('has 21 articles with unique ids', () => {
    expect(ARTICLES).toHaveLength(21);
    expect(countUniqueIds(ARTICLES)).toBe(21);
  });

  it('has one Markdown file per article and language, and no other', () => {
    const expectedNames = ARTICLES.flatMap(({ id }) =>
      LANGUAGES.map(language => `${id}.${language}.md`)
    );

    expect(new Set(readdirSync('content/articles/markdown'))).toEqual(
      new Set(expectedNames)
    );
  });

  it('has the output of "npm run build:articles" committed', () => {
    for (const [path, expectedValue] of Object.entries(generateArticleFiles()))
      expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(expectedValue);
  });

  describe.each(ARTICLES)('$id', ({ id, summary, itemIds }) => {
    const en = getArticleBody(id, 'en');
    const ja = getArticleBody(id, 'ja');

    it('is complete in both languages', () => {
      expectLanguage({ en: summary.en.title, ja: summary.ja.title });
      expectLanguage({ en: en.sections[0], ja: ja.sections[0] });
      expect(en.sections.length).toBeGreaterThan(2);
      expect(ja.sections).toHaveLength(en.sections.length);
    });

    it.each(LANGUAGES)('takes 2 to 3 minutes in %s', language => {
      expect([2, 3]).toContain(summary[language].minutes);
    });

    it('cites the same registered sources in both languages', () => {
      expect(getIds(SOURCES)).toEqual(expect.arrayContaining(en.sourceIds));
      expect(ja.sourceIds).toEqual(en.sourceIds);
    });

    it('relates to 2 to 4 distinct bundled items', () => {
      const items = BUNDLED_ITEMS.filter(item => itemIds.includes(item.id));

      expect(items).toHaveLength(itemIds.length);
      expect([2, 3, 4]).toContain(items.length);
    });
  });
});

describe('sources', () => {
  it('has unique ids', () => {
    expect(countUniqueIds(SOURCES)).toBe(SOURCES.length);
  });

  it.each(SOURCES)('$id is readable in both languages', source => {
    const englishName =
      source.description?.en ?? source.englishGloss ?? source.title;

    expectLanguage(source.publisher);
    expect(englishName).not.toMatch(JAPANESE_PATTERN);
    expect(source.title ?? source.description.ja).toMatch(/\S/);
  });
});
