import type { BagItem } from '@/content/items/bagItems';
import { includesBagTable } from '@/domain/reconcileBag';
import { isReviewDue } from '@/domain/review';
import type { AppState } from '@/store/AppState';
import {
  selectItems,
  selectProgress,
  selectStreakCount,
} from '@/store/selectors';

export type DayStatus =
  | 'unavailable'
  | 'firstDay'
  | 'pending'
  | 'resumed'
  | 'done'
  | 'complete'
  | 'reviewDue'
  | 'empty';

export function selectSuggestedItem(state: AppState): BagItem | undefined {
  return selectItems(state).find(
    item => item.id === state.tables.dailySuggestion?.itemId
  );
}

export function selectDayStatus(state: AppState): DayStatus {
  const { dailySuggestion, reviewCycle, streak } = state.tables;
  if (includesBagTable(state.unreadableTables)) return 'unavailable';
  if (selectProgress(state).isComplete) {
    return isReviewDue(reviewCycle, state.today) ? 'reviewDue' : 'complete';
  }
  if (!dailySuggestion) return 'empty';
  if (dailySuggestion.completed) return 'done';
  if (streak.best === 0) return 'firstDay';
  return selectStreakCount(state) === 0 ? 'resumed' : 'pending';
}
