import type { BagItem } from '@/content/items/bagItems';
import { CATEGORIES } from '@/domain/items';
import type { Category } from '@/domain/items';
import type { PlanEntry } from '@/domain/plan';
import { matchesQuery } from '@/domain/text';

export type ChecklistRow = { key: string; isLast: boolean } & (
  | { type: 'title'; title: 'nextUp' | 'results' }
  | {
      type: 'category';
      category: Category;
      isApplicable: boolean;
      isExpanded: boolean;
    }
  | { type: 'item'; item: BagItem; isRepeat: boolean }
);

export type CategoryExpansions = Partial<Record<Category, boolean>>;

type Plan = readonly PlanEntry<BagItem>[];

function createItemRows(
  sectionKey: string,
  items: readonly BagItem[],
  repeatedIds: readonly string[] = []
): ChecklistRow[] {
  return items.map((item, index) => ({
    type: 'item',
    key: `${sectionKey}:${item.id}`,
    item,
    isRepeat: repeatedIds.includes(item.id),
    isLast: index === items.length - 1,
  }));
}

function createTitledRows(
  title: 'nextUp' | 'results',
  items: readonly BagItem[]
): ChecklistRow[] {
  if (items.length === 0) return [];
  return [
    { type: 'title', key: title, title, isLast: false },
    ...createItemRows(title, items),
  ];
}

/**
 * Lists "Next up", then the applicable categories, then the others.
 * Without an entry in `expansions`, a category is expanded if it is applicable.
 */
export function createChecklistRows(
  plan: Plan,
  nextUpIds: readonly string[],
  expansions: CategoryExpansions
): ChecklistRow[] {
  const nextUpItems = plan
    .map(({ item }) => item)
    .filter(item => nextUpIds.includes(item.id));
  const categoryRows = CATEGORIES.map(category => {
    const entries = plan.filter(({ item }) => item.category === category);
    return {
      category,
      entries,
      isApplicable: entries.some(entry => entry.applicable),
    };
  })
    .sort((a, b) => Number(b.isApplicable) - Number(a.isApplicable))
    .flatMap(({ category, entries, isApplicable }): ChecklistRow[] => {
      const isExpanded = expansions[category] ?? isApplicable;
      const items = isExpanded ? entries.map(({ item }) => item) : [];
      return [
        {
          type: 'category',
          key: category,
          category,
          isApplicable,
          isExpanded,
          isLast: !isExpanded,
        },
        ...createItemRows(category, items, nextUpIds),
      ];
    });
  return [...createTitledRows('nextUp', nextUpItems), ...categoryRows];
}

function getSearchText({ text }: BagItem): string {
  return Object.values(text)
    .flatMap(({ title, keywords }) => [title, keywords])
    .join(' ');
}

/** Matches `query` against the titles and search terms of every language. */
export function createSearchRows(plan: Plan, query: string): ChecklistRow[] {
  const items = plan
    .map(({ item }) => item)
    .filter(item => matchesQuery(getSearchText(item), query));
  return createTitledRows('results', items);
}
