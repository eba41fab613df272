import type { PlanItem } from '@/domain/items';
import type { CustomItem, Language } from '@/domain/tables';

import { ITEM_DEFINITIONS } from './catalog';
import type { ItemDefinition, ItemText } from './ItemDefinition';
import { EN_ITEM_TEXTS } from './itemTexts.en';
import { JA_ITEM_TEXTS } from './itemTexts.ja';

/** A bundled or custom item, with its text in every language. */
export interface BagItem extends ItemDefinition, PlanItem {
  text: Record<Language, ItemText>;
  /** The user's own text, which a custom item has in place of `quantity`. */
  customQuantity?: string;
}

export const BUNDLED_ITEMS: readonly BagItem[] = ITEM_DEFINITIONS.map(
  definition => ({
    ...definition,
    isCustom: false,
    text: {
      en: EN_ITEM_TEXTS[definition.id],
      ja: JA_ITEM_TEXTS[definition.id],
    },
  })
);

export function createBagItems(customItems: readonly CustomItem[]): BagItem[] {
  return [...BUNDLED_ITEMS, ...customItems.map(convertCustomItem)];
}

function convertCustomItem(item: CustomItem, index: number): BagItem {
  const text = { title: item.name, guide: '', reason: '' };
  return {
    id: item.id,
    category: item.category,
    baseOrder: BUNDLED_ITEMS.length + 1 + index,
    tags: [],
    icon: 'star-four-points',
    shop: 'other',
    isCustom: true,
    isPrivate: true,
    sourceIds: [],
    customQuantity: item.quantity,
    text: { en: text, ja: text },
  };
}
