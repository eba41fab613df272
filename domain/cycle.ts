import { addLocalDays, getElapsedDays } from './dates';
import type { LocalDate } from './dates';
import { isPregnant } from './household';
import type { PeriodEntry, Tables } from './tables';

const MIN_CYCLE_DAYS = 15;
const MAX_CYCLE_DAYS = 60;
const AVERAGED_CYCLE_COUNT = 6;
const MIN_CYCLES_FOR_OUTLIERS = 3;
const OUTLIER_MEDIAN_RATIO = 1.5;
const WINDOW_RADIUS_DAYS = 3;
const OVERDUE_DAYS = 7;

export interface Cycle {
  entry: PeriodEntry;
  /** Days until the next start; null for the latest entry. */
  lengthDays: number | null;
  /** True when the length probably spans an unrecorded period. */
  isOutlier: boolean;
}

export interface CycleForecast {
  latestStart: LocalDate;
  expectedStart: LocalDate;
  windowStart: LocalDate;
  windowEnd: LocalDate;
}

export interface CycleSummary {
  /** One per entry, oldest first. */
  cycles: Cycle[];
  averageDays: number | null;
  /** Null without a valid cycle, and from 8 days after the expected start. */
  forecast: CycleForecast | null;
}

function isValidLength(lengthDays: number | null): lengthDays is number {
  return (
    lengthDays !== null &&
    lengthDays >= MIN_CYCLE_DAYS &&
    lengthDays <= MAX_CYCLE_DAYS
  );
}

function getRoundedMean(values: readonly number[]): number {
  return Math.round(
    values.reduce((sum, value) => sum + value, 0) / values.length
  );
}

function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (
    ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2
  );
}

export function summarizeCycles(
  entries: readonly PeriodEntry[],
  today: LocalDate
): CycleSummary {
  const sortedEntries = [...entries].sort((a, b) =>
    a.startDate < b.startDate ? -1 : 1
  );
  const measuredCycles = sortedEntries.map((entry, index) => {
    const nextEntry = sortedEntries[index + 1];
    const lengthDays = nextEntry
      ? getElapsedDays(entry.startDate, nextEntry.startDate)
      : null;
    return { entry, lengthDays };
  });
  const recentLengths = measuredCycles
    .map(cycle => cycle.lengthDays)
    .filter(isValidLength)
    .slice(-AVERAGED_CYCLE_COUNT);
  const outlierThreshold =
    recentLengths.length >= MIN_CYCLES_FOR_OUTLIERS
      ? getMedian(recentLengths) * OUTLIER_MEDIAN_RATIO
      : Infinity;
  const cycles = measuredCycles.map(cycle => ({
    ...cycle,
    isOutlier: (cycle.lengthDays ?? 0) > outlierThreshold,
  }));

  const latestEntry = sortedEntries.at(-1);
  if (!latestEntry || recentLengths.length === 0) {
    return { cycles, averageDays: null, forecast: null };
  }
  const typicalLengths = recentLengths.filter(
    length => length <= outlierThreshold
  );
  return {
    cycles,
    averageDays: getRoundedMean(recentLengths),
    forecast: createForecast(
      latestEntry.startDate,
      getRoundedMean(typicalLengths),
      today
    ),
  };
}

function createForecast(
  latestStart: LocalDate,
  cycleDays: number,
  today: LocalDate
): CycleForecast | null {
  const expectedStart = addLocalDays(latestStart, cycleDays);
  if (getElapsedDays(expectedStart, today) > OVERDUE_DAYS) return null;
  return {
    latestStart,
    expectedStart,
    windowStart: addLocalDays(expectedStart, -WINDOW_RADIUS_DAYS),
    windowEnd: addLocalDays(expectedStart, WINDOW_RADIUS_DAYS),
  };
}

/**
 * Returns the forecast that still needs a supply reminder, which is due from
 * its `windowStart`. Returns null while tracking is off, during pregnancy,
 * and after the reminder for the latest cycle was answered.
 */
export function getUnansweredForecast(
  {
    profile,
    periods,
    settings,
  }: Pick<Tables, 'profile' | 'periods' | 'settings'>,
  today: LocalDate
): CycleForecast | null {
  if (!profile?.periodTracking || isPregnant(profile)) return null;
  const { forecast } = summarizeCycles(periods, today);
  return forecast?.latestStart === settings.answeredCycleStart
    ? null
    : forecast;
}
