import * as fc from 'fast-check';

import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';

import {
  getUnansweredForecast,
  isSupplyReminderDue,
  measureCycle,
  summarizeCycles,
} from '../cycle';
import { getElapsedDays } from '../dates';

const LATEST_START = '2027-03-01';

const createEntries = (...startDates) =>
  startDates.map((startDate, index) => ({ id: index + 1, startDate }));

const summarizeLengths = (cycleLengths, today = LATEST_START) =>
  summarizeCycles(createPeriods(LATEST_START, cycleLengths), today);

const getExpectedDays = ({ forecast }) =>
  getElapsedDays(LATEST_START, forecast.expectedStart);

describe('average', () => {
  it.each([
    ['no entry', []],
    ['one entry', ['2027-01-01']],
    ['starts 70 days apart', ['2027-01-01', '2027-03-12']],
    ['a repeated start', ['2027-01-01', '2027-01-01']],
  ])('is null, without a forecast, for %s', (_name, startDates) => {
    expect(
      summarizeCycles(createEntries(...startDates), '2027-03-12')
    ).toMatchObject({ averageDays: null, forecast: null });
  });

  it.each([
    [14, null],
    [15, 15],
    [60, 60],
    [61, null],
  ])('of one %i-day cycle is %s', (lengthDays, expected) => {
    expect(summarizeLengths([lengthDays]).averageDays).toBe(expected);
  });

  it('rounds half up', () => {
    expect(summarizeLengths([28, 29]).averageDays).toBe(29);
  });

  it('uses only the last six cycles', () => {
    expect(summarizeLengths([60, 36, 24, 24, 24, 24, 24]).averageDays).toBe(26);
  });

  it('skips invalid cycles before taking the last six', () => {
    expect(summarizeLengths([36, 24, 24, 90, 24, 10, 24, 24]).averageDays).toBe(
      26
    );
  });

  it('counts calendar days across daylight saving changes', () => {
    const entries = createEntries(
      '2026-10-18',
      '2026-11-15',
      '2027-03-01',
      '2027-03-29'
    );

    expect(summarizeCycles(entries, '2027-03-29').recentLengths).toEqual([
      28, 28,
    ]);
  });
});

describe('missed records', () => {
  it('keeps an outlier in the average but not in the expected start', () => {
    const summary = summarizeLengths([28, 28, 56, 28]);

    expect(summary.averageDays).toBe(35);
    expect(getExpectedDays(summary)).toBe(28);
  });

  it.each([
    ['fewer than three valid cycles', [15, 59], 37],
    ['a cycle of exactly 1.5 times the median', [28, 28, 42], 33],
  ])('finds no outlier with %s', (_name, cycleLengths, expectedDays) => {
    expect(getExpectedDays(summarizeLengths(cycleLengths))).toBe(expectedDays);
  });

  it('finds an outlier just above 1.5 times the median', () => {
    expect(getExpectedDays(summarizeLengths([28, 28, 43]))).toBe(28);
  });

  it('proposes the midpoint of an outlier as the missed start', () => {
    expect(measureCycle('2027-01-01', '2027-02-26', 42)).toEqual({
      lengthDays: 56,
      isValid: true,
      missedStart: '2027-01-29',
    });
  });

  it('proposes no missed start at the threshold', () => {
    expect(measureCycle('2027-01-01', '2027-02-12', 42).missedStart).toBeNull();
  });
});

describe('forecast', () => {
  it('spans 3 days either side of the expected start', () => {
    expect(summarizeLengths([28, 28]).forecast).toEqual({
      latestStart: LATEST_START,
      expectedStart: '2027-03-29',
      windowStart: '2027-03-26',
      windowEnd: '2027-04-01',
    });
  });

  it('does not roll forward months later', () => {
    expect(
      summarizeCycles(createEntries('2027-01-01', '2027-01-29'), '2027-08-01')
    ).toMatchObject({ averageDays: 28, forecast: null });
  });
});

describe('supply reminder', () => {
  const tables = {
    profile: createProfile(),
    periods: createPeriods(LATEST_START, [28, 28]),
    settings: {},
  };

  it.each([
    ['2027-03-25', false],
    ['2027-03-26', true],
    ['2027-04-05', true],
    ['2027-04-06', false],
  ])(
    'for an expected start of 29 March, due on %s is %s',
    (today, expected) => {
      expect(isSupplyReminderDue(tables, today)).toBe(expected);
    }
  );

  it.each([
    ['before onboarding', { profile: null }],
    [
      'with tracking off',
      { profile: createProfile({ periodTracking: false }) },
    ],
    ['in pregnancy', { profile: createProfile({ household: ['pregnant'] }) }],
    ['once answered', { settings: { answeredCycleStart: LATEST_START } }],
  ])('has no forecast %s', (_name, fields) => {
    expect(
      getUnansweredForecast({ ...tables, ...fields }, '2027-03-27')
    ).toBeNull();
  });

  it('ignores the answer of an earlier cycle', () => {
    const settings = { answeredCycleStart: '2027-02-01' };

    expect(isSupplyReminderDue({ ...tables, settings }, '2027-03-27')).toBe(
      true
    );
  });

  it('ends when a new period is logged', () => {
    const periods = [...tables.periods, { id: 9, startDate: '2027-03-27' }];

    expect(isSupplyReminderDue({ ...tables, periods }, '2027-03-27')).toBe(
      false
    );
  });
});

describe('for generated logs', () => {
  const lengthsArbitrary = fc.array(fc.integer({ min: 1, max: 120 }), {
    maxLength: 12,
  });

  it('does not depend on the stored order', () => {
    const permutationArbitrary = lengthsArbitrary.chain(lengths => {
      const entries = createPeriods(LATEST_START, lengths);
      return fc.tuple(
        fc.constant(entries),
        fc.shuffledSubarray(entries, { minLength: entries.length })
      );
    });
    fc.assert(
      fc.property(permutationArbitrary, ([entries, shuffledEntries]) => {
        expect(summarizeCycles(shuffledEntries, LATEST_START)).toEqual(
          summarizeCycles(entries, LATEST_START)
        );
      })
    );
  });

  it('expects the next start between 15 days and the average away', () => {
    fc.assert(
      fc.property(lengthsArbitrary, lengths => {
        const summary = summarizeLengths([28, ...lengths]);

        expect(getExpectedDays(summary)).toBeGreaterThanOrEqual(15);
        expect(getExpectedDays(summary)).toBeLessThanOrEqual(
          summary.averageDays
        );
      })
    );
  });
});
