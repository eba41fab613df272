import { HELPLINES, HELPLINE_TOPICS } from '../helplines';

it.each(Object.entries(HELPLINE_TOPICS))(
  'lists a number without # for %s',
  (_, helplineIds) => {
    expect(helplineIds.some(id => !HELPLINES[id].phone.includes('#'))).toBe(
      true
    );
  }
);

it('matches the expected list of phone numbers', () => {
  expect(
    Object.values(HELPLINES)
      .map(({ phone }) => phone)
      .sort()
  ).toEqual([
    '#7119',
    '#8000',
    '#8008',
    '#8103',
    '#8891',
    '#9110',
    '0120-279-338',
    '0120-279-889',
    '0120-783-556',
    '0570-064-556',
    '118',
  ]);
});
