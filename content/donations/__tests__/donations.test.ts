import { DONATION_REPORTS } from '../donationReports';
import { formatPeriod, formatYen } from '../formatDonation';

const PERIOD_PATTERN = /^\d{4}-(0[1-9]|1[0-2])\/\d{4}-(0[1-9]|1[0-2])$/;

const VALID_REPORT = {
  period: '2026-10/2027-03',
  amountYen: 1000,
  receiptImage: 1,
};

function findInvalidReports(reports) {
  return reports.filter(
    ({ period, amountYen, receiptImage }, index) =>
      !PERIOD_PATTERN.test(period) ||
      reports.findIndex(other => other.period === period) !== index ||
      !(Number.isInteger(amountYen) && amountYen > 0) ||
      !receiptImage
  );
}

it('bundles only reports with a unique period, whole yen and a receipt', () => {
  expect(findInvalidReports(DONATION_REPORTS)).toEqual([]);
});

it.each([
  ['a malformed period', { period: '2027-04/2027-13' }],
  ['a duplicate period', { period: VALID_REPORT.period }],
  ['a fractional amount', { amountYen: 0.5 }],
  ['no receipt', { receiptImage: undefined }],
])('finds a report with %s beside a valid one', (_name, fields) => {
  const report = { ...VALID_REPORT, period: '2027-04/2027-09', ...fields };

  expect(findInvalidReports([VALID_REPORT, report])).toEqual([report]);
});

it.each([
  ['en', '¥1,234,500'],
  ['ja', '1,234,500円'],
])('formats yen in %s', (language, expected) => {
  expect(formatYen(1_234_500, language)).toBe(expected);
});

it.each([
  ['2026-10/2027-03', 'en', 'October 2026 – March 2027'],
  ['2026-10/2027-03', 'ja', '2026年10月〜2027年3月'],
  ['2026-10/2026-10', 'en', 'October 2026'],
])('formats period %s in %s', (period, language, expected) => {
  expect(formatPeriod(period, language)).toBe(expected);
});
