import { matchesQuery, validateText } from '../text';

it.each([
  ['Personal alarm', 'ALARM'],
  ['Personal alarm', 'ａｌａｒｍ'],
  ['Personal alarm', 'alarm\u3000personal'],
  ['防犯ブザー', 'ぶざー'],
  ['防犯ブザー', 'ﾌﾞｻﾞｰ'],
  ['おしりふき', 'オシリ'],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it('treats regular expression syntax as plain text', () => {
  expect(matchesQuery('Personal alarm', '.*')).toBe(false);
});

it.each([
  ['\u3000 ', 'empty'],
  [' 𠮷𠮷𠮷 ', null],
  ['𠮷𠮷𠮷𠮷', 'tooLong'],
])('validates "%s" against 3 code points as %s', (text, expected) => {
  expect(validateText(text, 3)).toBe(expected);
});
