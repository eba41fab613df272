import type { TFunction } from 'i18next';

import type { BagItem } from '@/content/items/bagItems';
import { formatQuantity } from '@/content/items/formatQuantity';
import type { Household } from '@/domain/household';
import { groupByShop } from '@/domain/shoppingList';
import type { Language } from '@/domain/tables';

/** Returns `items` as plain text, one block per shop. */
export function formatShoppingList(
  t: TFunction,
  items: readonly BagItem[],
  household: Household,
  language: Language
): string {
  function formatLine(item: BagItem): string {
    const { title } = item.text[language];
    const quantity = formatQuantity(t, item, household);
    return `□ ${quantity ? t('shopping.textLine', { title, quantity }) : title}`;
  }

  const blocks = groupByShop(items).map(group =>
    [
      t('shopping.textShop', { shop: t(`shops.${group.shop}`) }),
      ...group.items.map(formatLine),
    ].join('\n')
  );
  return [t('shopping.textTitle'), ...blocks].join('\n\n');
}
