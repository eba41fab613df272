import type { LocalDate } from './dates';

const MONTHLY_PRACTICE_DAYS = ['01', '15'];
/** Inclusive `MM-dd` ranges. */
const PRACTICE_PERIODS = [
  ['01-01', '01-03'],
  ['01-15', '01-21'],
  ['08-30', '09-05'],
] as const;

/** Returns whether the disaster message dial (171) is open for practice on `date`. */
export function isPracticeDay(date: LocalDate): boolean {
  const monthDay = date.slice(5);
  return (
    MONTHLY_PRACTICE_DAYS.includes(date.slice(8)) ||
    PRACTICE_PERIODS.some(
      ([first, last]) => monthDay >= first && monthDay <= last
    )
  );
}
