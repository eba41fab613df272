import { addLocalDays, compareLocalDates, getElapsedDays } from './dates';
import type { LocalDate } from './dates';
import { isPregnant } from './household';
import type { PeriodEntry, Profile, Tables } from './tables';

export const MIN_CYCLE_DAYS = 15;
export const MAX_CYCLE_DAYS = 60;
const AVERAGED_CYCLE_COUNT = 6;
const MIN_CYCLES_FOR_OUTLIERS = 3;
const OUTLIER_MEDIAN_RATIO = 1.5;
const WINDOW_RADIUS_DAYS = 3;
const OVERDUE_DAYS = 7;

export type TrackingStatus = 'active' | 'off' | 'pregnant';

export interface CycleForecast {
  latestStart: LocalDate;
  expectedStart: LocalDate;
  windowStart: LocalDate;
  windowEnd: LocalDate;
}

interface CycleSummary {
  /** Newest first. */
  entries: PeriodEntry[];
  /** The lengths of the last six valid cycles, newest first. */
  recentLengths: number[];
  averageDays: number | null;
  /** A longer cycle probably spans an unrecorded period. */
  outlierThresholdDays: number;
  /** Null without a valid cycle, and from 8 days after the expected start. */
  forecast: CycleForecast | null;
}

interface Cycle {
  lengthDays: number;
  /** False when `lengthDays` is outside the range that is averaged. */
  isValid: boolean;
  /** The probable start of an unrecorded period within the cycle. */
  missedStart: LocalDate | null;
}

function isValidLength(lengthDays: number): boolean {
  return lengthDays >= MIN_CYCLE_DAYS && lengthDays <= MAX_CYCLE_DAYS;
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

/** Stops at the sixth valid cycle, so older `entries` cost no date arithmetic. */
function getRecentLengths(entries: readonly PeriodEntry[]): number[] {
  const lengths: number[] = [];
  let nextStart: LocalDate | undefined;
  for (const { startDate } of entries) {
    const lengthDays = nextStart ? getElapsedDays(startDate, nextStart) : 0;
    if (isValidLength(lengthDays)) lengths.push(lengthDays);
    if (lengths.length === AVERAGED_CYCLE_COUNT) break;
    nextStart = startDate;
  }
  return lengths;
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

export function summarizeCycles(
  periods: readonly PeriodEntry[],
  today: LocalDate
): CycleSummary {
  const entries = [...periods].sort((a, b) =>
    compareLocalDates(b.startDate, a.startDate)
  );
  const recentLengths = getRecentLengths(entries);
  const outlierThresholdDays =
    recentLengths.length >= MIN_CYCLES_FOR_OUTLIERS
      ? getMedian(recentLengths) * OUTLIER_MEDIAN_RATIO
      : Infinity;
  const summary = { entries, recentLengths, outlierThresholdDays };

  const [latestEntry] = entries;
  if (!latestEntry || recentLengths.length === 0)
    return { ...summary, averageDays: null, forecast: null };

  const meanDaysWithoutOutliers = getRoundedMean(
    recentLengths.filter(length => length <= outlierThresholdDays)
  );
  return {
    ...summary,
    averageDays: getRoundedMean(recentLengths),
    forecast: createForecast(
      latestEntry.startDate,
      meanDaysWithoutOutliers,
      today
    ),
  };
}

/** Describes the cycle between the consecutive starts `start` and `nextStart`. */
export function measureCycle(
  start: LocalDate,
  nextStart: LocalDate,
  outlierThresholdDays: number
): Cycle {
  const lengthDays = getElapsedDays(start, nextStart);
  return {
    lengthDays,
    isValid: isValidLength(lengthDays),
    missedStart:
      lengthDays > outlierThresholdDays
        ? addLocalDays(start, Math.round(lengthDays / 2))
        : null,
  };
}

export function getTrackingStatus(profile: Profile | null): TrackingStatus {
  if (!profile?.periodTracking) return 'off';
  return isPregnant(profile) ? 'pregnant' : 'active';
}

type ReminderTables = Pick<Tables, 'profile' | 'periods' | 'settings'>;

/**
 * Returns the forecast that still needs a supply reminder, which is due from
 * its `windowStart`. Returns null while tracking is off, during pregnancy,
 * and after the reminder for the latest cycle was answered.
 */
export function getUnansweredForecast(
  { profile, periods, settings }: ReminderTables,
  today: LocalDate
): CycleForecast | null {
  if (getTrackingStatus(profile) !== 'active') return null;
  const { forecast } = summarizeCycles(periods, today);
  return forecast?.latestStart === settings.answeredCycleStart
    ? null
    : forecast;
}

export function isSupplyReminderDue(
  tables: ReminderTables,
  today: LocalDate
): boolean {
  const forecast = getUnansweredForecast(tables, today);
  return forecast !== null && today >= forecast.windowStart;
}
