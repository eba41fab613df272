import { ANSWER_BY_TAG } from './household';
import type { Household } from './household';
import type { Category, ItemStateMap, PlanItem, SituationTag } from './items';
import type { ProfileAnswers, Worry } from './tables';

const SITUATION_OFFSET = -100;
const WORRY_OFFSET = -50;
const NEXT_UP_COUNT = 5;

const CATEGORY_BY_WORRY: Record<Exclude<Worry, 'familyCare'>, Category> = {
  hygiene: 'hygiene',
  safety: 'safety',
  health: 'health',
  generalPreparedness: 'basics',
};

type PlanAnswers = Pick<ProfileAnswers, 'household' | 'topWorry'>;

export interface PlanEntry<Item extends PlanItem = PlanItem> {
  item: Item;
  position: number;
  applicable: boolean;
}

interface Progress {
  checkedCount: number;
  totalCount: number;
  isComplete: boolean;
}

function matchesWorry(item: PlanItem, worry: Worry): boolean {
  if (item.isCustom) return false;
  return worry === 'familyCare'
    ? item.tags.length > 0
    : item.category === CATEGORY_BY_WORRY[worry];
}

function findSelectedTag(
  item: PlanItem,
  { household }: Household
): SituationTag | undefined {
  return item.tags.find(tag => household.includes(ANSWER_BY_TAG[tag]));
}

export function isApplicable(item: PlanItem, household: Household): boolean {
  return (
    item.tags.length === 0 || findSelectedTag(item, household) !== undefined
  );
}

/** Returns the answer that contributes most to the position of `item`. */
export function getPriorityReason(
  item: PlanItem,
  answers: PlanAnswers
): SituationTag | 'worry' | 'baseOrder' {
  return (
    findSelectedTag(item, answers) ??
    (matchesWorry(item, answers.topWorry) ? 'worry' : 'baseOrder')
  );
}

/** Returns an entry for every item, sorted by position, then by baseOrder. */
export function createPlan<Item extends PlanItem>(
  items: readonly Item[],
  answers: PlanAnswers
): PlanEntry<Item>[] {
  return items
    .map(item => {
      const position =
        item.baseOrder +
        (findSelectedTag(item, answers) ? SITUATION_OFFSET : 0) +
        (matchesWorry(item, answers.topWorry) ? WORRY_OFFSET : 0);
      return { item, position, applicable: isApplicable(item, answers) };
    })
    .sort(
      (a, b) => a.position - b.position || a.item.baseOrder - b.item.baseOrder
    );
}

/** Returns the applicable items that are not skipped, in plan order. */
export function getRequiredItems<Item extends PlanItem>(
  plan: readonly PlanEntry<Item>[],
  states: ItemStateMap
): Item[] {
  return plan
    .filter(
      ({ item, applicable }) => applicable && !states.get(item.id)?.skipped
    )
    .map(({ item }) => item);
}

export function getUncheckedItems<Item extends PlanItem>(
  items: readonly Item[],
  states: ItemStateMap
): Item[] {
  return items.filter(item => !states.get(item.id)?.checked);
}

export function getCheckedItems<Item extends PlanItem>(
  items: readonly Item[],
  states: ItemStateMap
): Item[] {
  return items.filter(item => states.get(item.id)?.checked);
}

export function getNextUpItems<Item extends PlanItem>(
  requiredItems: readonly Item[],
  states: ItemStateMap
): Item[] {
  return getUncheckedItems(requiredItems, states).slice(0, NEXT_UP_COUNT);
}

export function getProgress(
  requiredItems: readonly PlanItem[],
  states: ItemStateMap
): Progress {
  const checkedCount = getCheckedItems(requiredItems, states).length;
  const totalCount = requiredItems.length;
  const isComplete = totalCount > 0 && checkedCount === totalCount;
  return { checkedCount, totalCount, isComplete };
}
