import { getUnansweredForecast } from './cycle';
import { addLocalDays, compareLocalDates, toDate, toLocalDate } from './dates';
import type { LocalDate } from './dates';
import { EXPIRY_WARNING_DAYS, getDatedItems } from './expiry';
import { createItemStateMap } from './items';
import type { ItemStateMap, PlanItem } from './items';
import { getUncheckedItems } from './plan';
import { getReviewDate } from './review';
import type { Tables } from './tables';

/** iOS keeps at most 64 pending requests. */
const MAX_PENDING_COUNT = 50;
const DAILY_REMINDER_DAYS = 28;
const EXPIRY_LEAD_DAYS = [EXPIRY_WARNING_DAYS, 1];

const NOTIFICATION_KINDS = ['daily', 'expiry', 'review', 'supplies'] as const;
type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

interface Reminder<Item> {
  kind: NotificationKind;
  day: LocalDate;
  /** The items that the reminder concerns, where they are known. */
  items: Item[];
}

export interface PlannedNotification<Item> extends Reminder<Item> {
  /** `<kind>:<day>`, stable across launches. */
  id: string;
  date: Date;
}

export function getNotificationKind(id: string): NotificationKind | undefined {
  return NOTIFICATION_KINDS.find(kind => id.startsWith(`${kind}:`));
}

/** Lists every notification that should be pending at `now`. */
export function planNotifications<Item extends PlanItem>(
  tables: Tables,
  requiredItems: readonly Item[],
  now: Date
): PlannedNotification<Item>[] {
  const { profile } = tables;
  if (!profile) return [];

  const today = toLocalDate(now);
  const states = createItemStateMap(tables.itemStates);
  const routineReminders = [
    ...getDailyReminders(
      tables,
      getUncheckedItems(requiredItems, states),
      today
    ),
    ...getExpiryReminders(requiredItems, states),
  ].sort((a, b) => compareLocalDates(a.day, b.day));

  return [...getPriorityReminders<Item>(tables, today), ...routineReminders]
    .map(reminder => ({
      ...reminder,
      id: `${reminder.kind}:${reminder.day}`,
      date: toDate(reminder.day, profile.reminderTime),
    }))
    .filter(({ date }) => date > now)
    .slice(0, MAX_PENDING_COUNT);
}

function getPriorityReminders<Item>(
  tables: Tables,
  today: LocalDate
): Reminder<Item>[] {
  const reviewDate = getReviewDate(tables.reviewCycle);
  const forecast = getUnansweredForecast(tables, today);
  const reminders: Reminder<Item>[] = [];
  if (reviewDate)
    reminders.push({ kind: 'review', day: reviewDate, items: [] });
  if (forecast)
    reminders.push({ kind: 'supplies', day: forecast.windowStart, items: [] });
  return reminders;
}

function getDailyReminders<Item extends PlanItem>(
  { dailySuggestion }: Tables,
  uncheckedItems: readonly Item[],
  today: LocalDate
): Reminder<Item>[] {
  if (uncheckedItems.length === 0) return [];

  const suggestion = dailySuggestion?.date === today ? dailySuggestion : null;
  const todayItems = uncheckedItems.filter(
    item => item.id === suggestion?.itemId
  );
  const itemsByOffset = [todayItems, uncheckedItems.slice(0, 1)];
  return Array.from({ length: DAILY_REMINDER_DAYS }, (_, offset) => ({
    kind: 'daily' as const,
    day: addLocalDays(today, offset),
    items: itemsByOffset[offset] ?? [],
  })).slice(suggestion?.completed ? 1 : 0);
}

function getExpiryReminders<Item extends PlanItem>(
  requiredItems: readonly Item[],
  states: ItemStateMap
): Reminder<Item>[] {
  const itemsByDay = new Map<LocalDate, Item[]>();
  for (const { item, expiry } of getDatedItems(requiredItems, states)) {
    for (const leadDays of EXPIRY_LEAD_DAYS) {
      const day = addLocalDays(expiry, -leadDays);
      itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
    }
  }
  return [...itemsByDay].map(([day, items]) => ({
    kind: 'expiry',
    day,
    items,
  }));
}
