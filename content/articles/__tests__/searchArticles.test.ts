import { ARTICLES } from '../articles';
import { searchArticles } from '../searchArticles';

const searchIds = (query, language = 'en') =>
  searchArticles(ARTICLES, query, language).map(({ article }) => article.id);

it('returns every article in order for an empty query', () => {
  expect(searchIds('')).toEqual(ARTICLES.map(({ id }) => id));
});

it('ranks a title match above earlier articles that match in the body', () => {
  const ids = searchIds('toilet');

  expect(ids[0]).toBe('toilets');
  expect(ids).toContain('periods');
});

it('returns the matching sentence of a body match', () => {
  const [match] = searchArticles(ARTICLES, 'absorbent', 'en');

  expect(match.excerpt).toMatch(/^[^.<]*absorbent[^.<]*\.$/);
});

it.each(['ﾄｲﾚ', 'といれ', '　トイレ　'])('treats "%s" as トイレ', query => {
  expect(searchIds(query, 'ja')).toEqual(searchIds('トイレ', 'ja'));
});

it('finds an article by the kana reading of its subject', () => {
  expect(searchIds('つなみ', 'ja')[0]).toBe('tsunami');
});

it('treats a typographic apostrophe as a straight one', () => {
  expect(searchIds('won’t flush')).toContain('toilets');
});

it('requires every term', () => {
  expect(searchIds('toilet xylophone')).toEqual([]);
});

it.each(['<li>', '&#39;', '.*'])('does not match the syntax "%s"', query => {
  expect(searchIds(query)).toEqual([]);
});
