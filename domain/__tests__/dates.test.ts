import {
  addLocalDays,
  addLocalMonths,
  getElapsedDays,
  isInstant,
  isLocalDate,
  toLocalDate,
} from '../dates';

it.each(['00:05', '23:55'])('keeps the local date at %s', time => {
  expect(toLocalDate(new Date(`2027-01-10T${time}`))).toBe('2027-01-10');
});

it.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
])('counts one day across the daylight saving change on %s', (from, to) => {
  expect(getElapsedDays(from, to)).toBe(1);
  expect(addLocalDays(from, 1)).toBe(to);
});

it('clamps 30 November plus 3 months to 28 February', () => {
  expect(addLocalMonths('2026-11-30', 3)).toBe('2027-02-28');
});

it.each(['2027-02-31', '2027-02', '2027-1-5', '20270105', ''])(
  'rejects "%s" as a local date',
  text => {
    expect(isLocalDate(text)).toBe(false);
  }
);

it.each([
  ['2027-01-10T03:00:00.000Z', true],
  ['2027-01-10T12:00:00+09:00', true],
  ['2027-02-31T03:00:00Z', false],
  ['yesterday', false],
])('validates the instant "%s" as %s', (text, expected) => {
  expect(isInstant(text)).toBe(expected);
});
