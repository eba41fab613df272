import { toLocalDate } from './dates';
import type { LocalDate } from './dates';
import { createItemStateMap, isCheckedOn } from './items';
import type { ItemStateMap, PlanItem } from './items';
import { getProgress, getRequiredItems, getUncheckedItems } from './plan';
import type { PlanEntry } from './plan';
import { recordCompletion } from './review';
import { updateStreak } from './streak';
import type { DailySuggestion, TableName, Tables } from './tables';

/** The tables that reconcileBag and its plan read or write. */
const BAG_TABLE_NAMES: readonly TableName[] = [
  'profile',
  'customItems',
  'itemStates',
  'streak',
  'dailySuggestion',
  'reviewCycle',
];

export function includesBagTable(names: readonly TableName[]): boolean {
  return names.some(name => BAG_TABLE_NAMES.includes(name));
}

interface ReconcileContext {
  plan: readonly PlanEntry[];
  now: Date;
  /** Whether the bag was complete before the change being reconciled. */
  wasComplete: boolean;
}

/**
 * Recomputes streak, dailySuggestion and reviewCycle from itemStates.
 * A table that needs no update keeps its identity.
 */
export function reconcileBag(
  tables: Tables,
  { plan, now, wasComplete }: ReconcileContext
): Tables {
  const states = createItemStateMap(tables.itemStates);
  const requiredItems = getRequiredItems(plan, states);
  let { streak, dailySuggestion, reviewCycle } = tables;

  if (dailySuggestion && shouldCompleteSuggestion(dailySuggestion, states)) {
    streak = updateStreak(streak, dailySuggestion.date);
    dailySuggestion = { ...dailySuggestion, completed: true };
  }

  const today = toLocalDate(now);
  const uncheckedItems = getUncheckedItems(requiredItems, states);
  if (!isSuggestionCurrent(dailySuggestion, uncheckedItems, today)) {
    const [item] = uncheckedItems;
    dailySuggestion = item
      ? { date: today, itemId: item.id, completed: false }
      : null;
  }

  const { isComplete } = getProgress(requiredItems, states);
  if (isComplete && (!wasComplete || !reviewCycle.nextReviewAt)) {
    reviewCycle = recordCompletion(reviewCycle, now);
  }

  return { ...tables, streak, dailySuggestion, reviewCycle };
}

/** A check from another day, such as one restored by Undo, does not complete `suggestion`. */
function shouldCompleteSuggestion(
  suggestion: DailySuggestion,
  states: ItemStateMap
): boolean {
  return (
    !suggestion.completed &&
    isCheckedOn(states.get(suggestion.itemId), suggestion.date)
  );
}

function isSuggestionCurrent(
  suggestion: DailySuggestion | null,
  uncheckedItems: readonly PlanItem[],
  today: LocalDate
): boolean {
  if (suggestion?.date !== today) return false;
  return (
    suggestion.completed ||
    uncheckedItems.some(item => item.id === suggestion.itemId)
  );
}
