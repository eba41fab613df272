import { classifyFix, selectBestFix } from '../location';

const NOW = new Date('2027-01-10T10:00');

function createFix(ageMs, accuracy: number | null = 10) {
  return {
    latitude: 35,
    longitude: 139,
    accuracy,
    timestampMs: NOW.getTime() - ageMs,
  };
}

it.each([
  [120_000, true],
  [120_001, false],
  [1_800_000, false],
])('classifies a fix aged %i ms with isRecent %s', (ageMs, expected) => {
  expect(classifyFix(createFix(ageMs), NOW)?.isRecent).toBe(expected);
});

it('discards a fix that is more than 30 minutes old', () => {
  expect(classifyFix(createFix(1_800_001), NOW)).toBeNull();
});

it.each([
  [
    'the more accurate of two concurrent fixes',
    createFix(5000, 8),
    createFix(0, 900),
  ],
  [
    'a fix with an accuracy over one without',
    createFix(5000, 900),
    createFix(0, null),
  ],
  [
    'a coarse new fix over an accurate old one',
    createFix(0, 900),
    createFix(60_000, 8),
  ],
])('selects %s, in either order', (_, expected, other) => {
  expect(selectBestFix(expected, other)).toBe(expected);
  expect(selectBestFix(other, expected)).toBe(expected);
});
