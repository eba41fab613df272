import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;
/** A time of day, as `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 date and time. */
export type Instant = string;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN =
  /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})?$/;

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

export function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && isValid(parseISO(text));
}

export function toLocalDate(value: Date | Instant): LocalDate {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the moment at which the local clock shows `time` on `date`. */
export function toDate(date: LocalDate, time: LocalTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toDate(date), dayCount));
}

/** Clamps to the last day of the resulting month. */
export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toDate(date), monthCount));
}

/** Returns a negative number when `to` precedes `from`. */
export function getElapsedDays(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

/** An ascending comparator for Array.prototype.sort. */
export function compareLocalDates(first: LocalDate, second: LocalDate): number {
  return Number(first > second) - Number(first < second);
}
