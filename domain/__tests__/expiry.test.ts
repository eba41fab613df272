import { createExpiryDate, getExpiryDayText, getExpiryStatus } from '../expiry';

it.each([
  ['2027-01-09', 'expired'],
  ['2027-01-10', 'expiring'],
  ['2027-02-09', 'expiring'],
  ['2027-02-10', 'valid'],
])('classifies %s on 10 January as %s', (expiry, expected) => {
  expect(getExpiryStatus(expiry, '2027-01-10')).toBe(expected);
});

it('reads a month without a day as its last day', () => {
  expect(createExpiryDate(2028, 2, '')).toBe('2028-02-29');
});

it.each(['5', '05', ' 5 ', '５', '5日'])('reads the day "%s"', dayText => {
  expect(createExpiryDate(2027, 3, dayText)).toBe('2027-03-05');
});

it.each(['0', '29', '1.5', '-1', 'x'])(
  'rejects the day "%s" of February 2027',
  dayText => {
    expect(createExpiryDate(2027, 2, dayText)).toBeNull();
  }
);

it.each([
  ['2027-02-28', ''],
  ['2027-03-28', '28'],
])('shows the day of %s as "%s"', (expiry, expected) => {
  expect(getExpiryDayText(expiry)).toBe(expected);
});
