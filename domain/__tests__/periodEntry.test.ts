import * as fc from 'fast-check';

import { addLocalDays } from '../dates';
import { coversDate, isPeriodOngoing, validatePeriod } from '../periodEntry';

const TODAY = '2027-01-20';
const CLOSED_ENTRY = { id: 1, startDate: '2027-01-05', endDate: '2027-01-09' };
const OPEN_ENTRY = { id: 2, startDate: '2026-12-08' };
const ENTRIES = [CLOSED_ENTRY, OPEN_ENTRY];

describe('validatePeriod', () => {
  it.each([
    ['2027-01-21', null, 'futureStart', 'startDate'],
    ['2027-01-19', '2027-01-21', 'futureEnd', 'endDate'],
    ['2027-01-19', '2027-01-18', 'endBeforeStart', 'endDate'],
    ['2027-01-05', null, 'duplicate', 'startDate'],
    ['2027-01-09', null, 'overlap', 'startDate'],
    ['2027-01-01', '2027-01-05', 'overlap', 'endDate'],
    ['2027-01-01', '2027-01-12', 'overlap', 'endDate'],
    ['2026-12-06', '2026-12-10', 'overlap', 'endDate'],
  ])('rejects %s to %s as %s on %s', (startDate, endDate, code, field) => {
    expect(
      validatePeriod({ startDate, endDate }, ENTRIES, TODAY)
    ).toMatchObject({ code, field });
  });

  it.each([
    ['a one-day period today', TODAY, TODAY],
    ['a start on the day after another end', '2027-01-10', null],
    ['an end on the day before another start', '2027-01-01', '2027-01-04'],
    ['a start after an entry without an end', '2026-12-09', null],
  ])('accepts %s', (_name, startDate, endDate) => {
    expect(validatePeriod({ startDate, endDate }, ENTRIES, TODAY)).toBeNull();
  });

  it('does not compare an edited entry with itself', () => {
    const draft = { ...CLOSED_ENTRY, endDate: '2027-01-10' };

    expect(validatePeriod(draft, ENTRIES, TODAY)).toBeNull();
  });

  it('returns the conflicting entry', () => {
    const error = validatePeriod({ startDate: '2027-01-07' }, ENTRIES, TODAY);

    expect(error.conflictingEntry).toBe(CLOSED_ENTRY);
  });

  it('never lets two accepted entries cover the same date', () => {
    const dates = Array.from({ length: 30 }, (_, index) =>
      addLocalDays(TODAY, -index)
    );
    const draftArbitrary = fc.record({
      startDate: fc.constantFrom(...dates),
      endDate: fc.option(fc.constantFrom(...dates)),
    });
    fc.assert(
      fc.property(fc.array(draftArbitrary, { maxLength: 20 }), drafts => {
        const entries = [];
        for (const [id, draft] of drafts.entries()) {
          if (!validatePeriod(draft, entries, TODAY))
            entries.push({ id, ...draft });
        }

        const coverCounts = dates.map(
          date => entries.filter(entry => coversDate(entry, date)).length
        );
        expect(Math.max(...coverCounts)).toBeLessThanOrEqual(1);
      })
    );
  });
});

describe('isPeriodOngoing', () => {
  it.each([
    ['2026-12-07', false],
    ['2026-12-08', true],
    ['2026-12-22', true],
    ['2026-12-23', false],
  ])(
    'for a start on 8 December without an end, on %s is %s',
    (today, expected) => {
      expect(isPeriodOngoing(OPEN_ENTRY, today)).toBe(expected);
    }
  );

  it('is false once the end is recorded', () => {
    expect(isPeriodOngoing(CLOSED_ENTRY, '2027-01-09')).toBe(false);
  });
});
