import { createSelector, lruMemoize } from 'reselect';

import { resolveLanguage } from '@/content/i18n';
import { createBagItems } from '@/content/items/bagItems';
import { getDatedItems, groupByExpiryStatus } from '@/domain/expiry';
import type { Household } from '@/domain/household';
import { createItemStateMap } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import {
  createPlan,
  getCheckedItems,
  getProgress,
  getRequiredItems,
  getUncheckedItems,
} from '@/domain/plan';
import { getDisplayedStreak } from '@/domain/streak';
import type { Language, Tables } from '@/domain/tables';
import type { LocaleProvider } from '@/services/LocaleProvider';

import type { AppState } from './AppState';

type TableState = Pick<AppState, 'tables'>;

const SINGLE_HOUSEHOLD: Household = { household: ['alone'] };

function selectTable<Name extends keyof Tables>(name: Name) {
  return ({ tables }: TableState): Tables[Name] => tables[name];
}

export function getLanguage(
  { tables }: TableState,
  localeProvider: LocaleProvider
): Language {
  return resolveLanguage(
    tables.settings.language,
    localeProvider.getLanguageTags()
  );
}

export function selectHousehold({ tables }: TableState): Household {
  return tables.profile ?? SINGLE_HOUSEHOLD;
}

/** Bundled items followed by custom items. */
export const selectItems = createSelector(
  [selectTable('customItems')],
  createBagItems
);

/** Empty until onboarding is complete. */
export const selectPlan = createSelector(
  [selectItems, selectTable('profile')],
  (items, profile) => (profile ? createPlan(items, profile) : [])
);

export const selectItemStates = createSelector(
  [selectTable('itemStates')],
  createItemStateMap
);

export const selectRequiredItems = createSelector(
  [selectPlan, selectItemStates],
  getRequiredItems
);

export const selectUncheckedItems = createSelector(
  [selectRequiredItems, selectItemStates],
  getUncheckedItems
);

export const selectCheckedItems = createSelector(
  [selectRequiredItems, selectItemStates],
  getCheckedItems
);

export const selectProgress = createSelector(
  [selectRequiredItems, selectItemStates],
  getProgress
);

export const selectExpiryGroups = createSelector(
  [selectRequiredItems, selectItemStates, (state: AppState) => state.today],
  (items, states, today) =>
    groupByExpiryStatus(getDatedItems(items, states), today)
);

const getMemoizedStreak = lruMemoize(getDisplayedStreak);

export function selectStreakCount(state: AppState): number {
  return getMemoizedStreak(
    state.tables.streak,
    state.today,
    selectProgress(state).isComplete
  );
}

export function selectIsCustomItemLimitReached({
  tables,
}: TableState): boolean {
  return tables.customItems.length >= LIMITS.customItemCount;
}

export function selectIsItemChecked(
  state: TableState,
  itemId: string
): boolean {
  return selectItemStates(state).get(itemId)?.checked ?? false;
}
