import { toLocalDate } from './dates';
import type { LocalDate } from './dates';
import type { ItemState } from './tables';

export const CATEGORIES = [
  'hygiene',
  'safety',
  'clothing',
  'health',
  'childcare',
  'caregiving',
  'pets',
  'basics',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const SHOPS = [
  'drugstore',
  'supermarket',
  'homeCenter',
  'hundredYenShop',
  'clothingStore',
  'petShop',
  'clinic',
  'home',
  'other',
] as const;
export type Shop = (typeof SHOPS)[number];

export type SituationTag = 'pregnancy' | 'child' | 'care' | 'pet';

/** The properties of an item that determine its position in the plan. */
export interface PlanItem {
  id: string;
  category: Category;
  baseOrder: number;
  tags: readonly SituationTag[];
  isCustom: boolean;
}

export type ItemStateMap = ReadonlyMap<string, ItemState>;

export const UNCHECKED_FIELDS = { checked: false, checkedAt: null } as const;

export function createItemStateMap(states: readonly ItemState[]): ItemStateMap {
  return new Map(states.map(state => [state.itemId, state]));
}

/** Merges `fields` into the row of `itemId`, which is created if absent. */
export function updateItemState(
  states: readonly ItemState[],
  itemId: string,
  fields: Partial<Omit<ItemState, 'itemId'>>
): ItemState[] {
  if (!states.some(state => state.itemId === itemId)) {
    return [...states, { itemId, checked: false, ...fields }];
  }
  return states.map(state =>
    state.itemId === itemId ? { ...state, ...fields } : state
  );
}

export function isCheckedOn(
  state: ItemState | undefined,
  date: LocalDate
): boolean {
  if (!state?.checked || !state.checkedAt) return false;
  return toLocalDate(state.checkedAt) === date;
}
