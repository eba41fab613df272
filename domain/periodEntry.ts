import { MIN_CYCLE_DAYS } from './cycle';
import { getElapsedDays } from './dates';
import type { LocalDate } from './dates';
import type { PeriodEntry } from './tables';

/** A draft without an `id` is a new entry. */
export type PeriodDraft = Omit<PeriodEntry, 'id'> & { id?: number };

export type PeriodField = 'startDate' | 'endDate';

type PeriodError = { field: PeriodField } & (
  | { code: 'futureStart' | 'futureEnd' | 'endBeforeStart' }
  | { code: 'duplicate' | 'overlap'; conflictingEntry: PeriodEntry }
);

/** An entry without an end date covers only its start date. */
function getLastDate({ startDate, endDate }: PeriodDraft): LocalDate {
  return endDate ?? startDate;
}

export function coversDate(entry: PeriodEntry, date: LocalDate): boolean {
  return entry.startDate <= date && date <= getLastDate(entry);
}

/** Returns the first rule that `draft` breaks, given the stored `entries`. */
export function validatePeriod(
  draft: PeriodDraft,
  entries: readonly PeriodEntry[],
  today: LocalDate
): PeriodError | null {
  const { startDate } = draft;
  const lastDate = getLastDate(draft);
  if (startDate > today) return { code: 'futureStart', field: 'startDate' };
  if (lastDate < startDate) return { code: 'endBeforeStart', field: 'endDate' };
  if (lastDate > today) return { code: 'futureEnd', field: 'endDate' };

  const otherEntries = entries.filter(entry => entry.id !== draft.id);
  const duplicate = otherEntries.find(entry => entry.startDate === startDate);
  if (duplicate)
    return {
      code: 'duplicate',
      field: 'startDate',
      conflictingEntry: duplicate,
    };

  const conflictingEntry = otherEntries.find(
    entry => entry.startDate <= lastDate && getLastDate(entry) >= startDate
  );
  if (!conflictingEntry) return null;
  const field =
    conflictingEntry.startDate < startDate ? 'startDate' : 'endDate';
  return { code: 'overlap', field, conflictingEntry };
}

/** Returns the one-based day of `date` in the cycle that `entry` starts. */
export function getCycleDay(entry: PeriodEntry, date: LocalDate): number {
  return getElapsedDays(entry.startDate, date) + 1;
}

/** True while `entry` has no end date and a new cycle cannot have begun. */
export function isPeriodOngoing(entry: PeriodEntry, today: LocalDate): boolean {
  const cycleDay = getCycleDay(entry, today);
  return !entry.endDate && cycleDay >= 1 && cycleDay <= MIN_CYCLE_DAYS;
}
