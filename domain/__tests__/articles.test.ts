import { getRecommendedArticle } from '../articles';

const ARTICLES = [
  { id: 'sensitive', worry: 'safety', isSensitive: true },
  { id: 'general' },
  { id: 'safety', worry: 'safety' },
  { id: 'pregnancy', households: ['pregnant'] },
  { id: 'pets', households: ['pets'] },
];
const PROFILE = { household: ['alone', 'pets'], topWorry: 'safety' };

const getRecommendedId = readArticleIds =>
  getRecommendedArticle(ARTICLES, PROFILE, readArticleIds)?.id;

it('recommends an article for the household first', () => {
  expect(getRecommendedId([])).toBe('pets');
});

it('recommends an article for the top worry second', () => {
  expect(getRecommendedId(['pets'])).toBe('safety');
});

it('recommends a general article last', () => {
  expect(getRecommendedId(['pets', 'safety'])).toBe('general');
});

it("never recommends a sensitive article or another household's", () => {
  expect(getRecommendedId(['pets', 'safety', 'general'])).toBeUndefined();
});
