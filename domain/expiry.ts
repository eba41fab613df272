import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  compareLocalDates,
  getElapsedDays,
  toDate,
  toLocalDate,
} from './dates';
import type { LocalDate } from './dates';
import type { ItemStateMap, PlanItem } from './items';

export const EXPIRY_WARNING_DAYS = 30;

type ExpiryStatus = 'valid' | 'expiring' | 'expired';

interface DatedItem<Item extends PlanItem = PlanItem> {
  item: Item;
  expiry: LocalDate;
}

/** An item is valid through its expiry date. */
export function getExpiryStatus(
  expiry: LocalDate,
  today: LocalDate
): ExpiryStatus {
  if (expiry < today) return 'expired';
  return getElapsedDays(today, expiry) <= EXPIRY_WARNING_DAYS
    ? 'expiring'
    : 'valid';
}

/** Returns the items that have an expiry date, earliest first. */
export function getDatedItems<Item extends PlanItem>(
  items: readonly Item[],
  states: ItemStateMap
): DatedItem<Item>[] {
  return items
    .flatMap(item => {
      const expiry = states.get(item.id)?.expiry;
      return expiry ? [{ item, expiry }] : [];
    })
    .sort((a, b) => compareLocalDates(a.expiry, b.expiry));
}

/**
 * Builds an expiry date from `month` (1 to 12) and the typed `dayText`.
 * A blank `dayText` means the last day of the month.
 * Returns null when `dayText` is not a day of that month.
 */
export function createExpiryDate(
  year: number,
  month: number,
  dayText: string
): LocalDate | null {
  const lastDay = getDaysInMonth(new Date(year, month - 1));
  const digits = dayText.normalize('NFKC').trim().replace(/日$/, '');
  if (!/^\d{0,2}$/.test(digits)) return null;

  const day = digits === '' ? lastDay : Number(digits);
  if (day < 1 || day > lastDay) return null;
  return toLocalDate(new Date(year, month - 1, day));
}

/** The inverse of createExpiryDate: returns '' for the last day of a month. */
export function getExpiryDayText(expiry: LocalDate): string {
  const date = toDate(expiry);
  return date.getDate() === getDaysInMonth(date) ? '' : String(date.getDate());
}

export function groupByExpiryStatus<Item extends PlanItem>(
  datedItems: readonly DatedItem<Item>[],
  today: LocalDate
): Record<ExpiryStatus, Item[]> {
  const groups: Record<ExpiryStatus, Item[]> = {
    expired: [],
    expiring: [],
    valid: [],
  };
  for (const { item, expiry } of datedItems)
    groups[getExpiryStatus(expiry, today)].push(item);
  return groups;
}
