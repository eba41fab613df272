import { toLocalDate } from './dates';
import type { LocalDate } from './dates';
import { createItemStateMap } from './items';
import type { ItemStateMap, PlanItem } from './items';
import { getProgress, getRequiredItems, getUncheckedItems } from './plan';
import type { PlanEntry } from './plan';
import { recordCompletion } from './review';
import { updateStreak } from './streak';
import type { DailySuggestion, TableName, Tables } from './tables';

/** The tables that reconcileBag and its plan read or write. */
export const BAG_TABLE_NAMES: readonly TableName[] = [
  'profile',
  'customItems',
  'itemStates',
  'streak',
  'dailySuggestion',
  'reviewCycle',
];

interface ReconcileContext {
  plan: readonly PlanEntry[];
  now: Date;
  /** Whether the bag was complete before the change being reconciled. */
  wasComplete: boolean;
}

/**
 * Brings the streak, the daily suggestion and the review cycle in line with
 * the item states. A table that needs no update keeps its identity.
 */
export function reconcileBag(
  tables: Tables,
  { plan, now, wasComplete }: ReconcileContext
): Tables {
  const states = createItemStateMap(tables.itemStates);
  const requiredItems = getRequiredItems(plan, states);
  let { streak, dailySuggestion, reviewCycle } = tables;

  if (
    dailySuggestion &&
    !dailySuggestion.completed &&
    states.get(dailySuggestion.itemId)?.checked
  ) {
    streak = updateStreak(streak, dailySuggestion.date);
    dailySuggestion = { ...dailySuggestion, completed: true };
  }

  const today = toLocalDate(now);
  if (!isSuggestionCurrent(dailySuggestion, requiredItems, today)) {
    dailySuggestion = createSuggestion(requiredItems, states, today);
  }

  const { isComplete } = getProgress(requiredItems, states);
  if (isComplete && (!wasComplete || !reviewCycle.nextReviewAt)) {
    reviewCycle = recordCompletion(reviewCycle, now);
  }

  return { ...tables, streak, dailySuggestion, reviewCycle };
}

function isSuggestionCurrent(
  suggestion: DailySuggestion | null,
  requiredItems: readonly PlanItem[],
  today: LocalDate
): boolean {
  if (suggestion?.date !== today) return false;
  return (
    suggestion.completed ||
    requiredItems.some(item => item.id === suggestion.itemId)
  );
}

function createSuggestion(
  requiredItems: readonly PlanItem[],
  states: ItemStateMap,
  today: LocalDate
): DailySuggestion | null {
  const [item] = getUncheckedItems(requiredItems, states);
  return item ? { date: today, itemId: item.id, completed: false } : null;
}
