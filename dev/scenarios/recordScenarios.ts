import { addLocalDays } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import type { PeriodEntry } from '@/domain/tables';
import { getTableKey } from '@/store/persistence/storageKeys';

import { createProfile } from './sampleData';
import type { Scenario } from './Scenario';

const PERIOD_DAYS = 5;
const USUAL_CYCLE_LENGTHS = [28, 28, 27, 29, 28];
/** 130 cycles of 28 days on average. */
const TEN_YEAR_CYCLE_LENGTHS = Array.from(
  { length: 26 },
  () => USUAL_CYCLE_LENGTHS
).flat();

/** Returns five-day periods, oldest first, separated by `cycleLengths` and ending with `latestStart`. */
export function createPeriods(
  latestStart: LocalDate,
  cycleLengths: readonly number[]
): PeriodEntry[] {
  const startDates = cycleLengths.reduceRight(
    (dates, length) => [
      addLocalDays(dates[0] ?? latestStart, -length),
      ...dates,
    ],
    [latestStart]
  );
  return startDates.map((startDate, index) => ({
    id: index + 1,
    startDate,
    endDate: addLocalDays(startDate, PERIOD_DAYS - 1),
  }));
}

function createPeriodScenario(
  elapsedDays: number,
  cycleLengths: readonly number[]
): Scenario {
  return (_, today) => ({
    periods: createPeriods(addLocalDays(today, -elapsedDays), cycleLengths),
  });
}

/** Each sets at most one table; combine them with another scenario, as in `usual,ten-years`. */
export const RECORD_SCENARIOS: Record<string, Scenario> = {
  'one-period': createPeriodScenario(12, []),
  'six-periods': createPeriodScenario(25, USUAL_CYCLE_LENGTHS),
  'ten-years': createPeriodScenario(25, TEN_YEAR_CYCLE_LENGTHS),
  'no-valid-cycle': createPeriodScenario(12, [70]),
  'missed-period': createPeriodScenario(6, [28, 28, 56]),
  'overdue-period': createPeriodScenario(45, USUAL_CYCLE_LENGTHS),
  'ongoing-period': (_, today) => ({
    periods: createPeriods(addLocalDays(today, -2), USUAL_CYCLE_LENGTHS).map(
      entry =>
        (entry.endDate ?? '') > today ? { ...entry, endDate: null } : entry
    ),
  }),
  'tracking-off': () => ({ profile: createProfile({ periodTracking: false }) }),
  pregnant: () => ({
    profile: createProfile({ household: ['partner', 'pregnant'] }),
  }),
  'periods-read-error': services => {
    services.storage.unreadableKeys.add(getTableKey('periods'));
    return {};
  },
};
