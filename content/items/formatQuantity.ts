import type { TFunction } from 'i18next';

import type { Household } from '@/domain/household';
import { getQuantity } from '@/domain/quantity';
import type { Language } from '@/domain/tables';

import type { BagItem } from './bagItems';
import type { StorageLocation } from './ItemDefinition';

/** Returns the amount for `household`, or '' when `item` has none at `location`. */
export function formatQuantity(
  t: TFunction,
  item: BagItem,
  household: Household,
  location: StorageLocation = 'bag'
): string {
  // A custom item's quantity is the user's own text, in every language.
  if (!item.quantity) return location === 'bag' ? item.text.en.guide : '';

  const { unit, homeUnit = unit } = item.quantity;
  const { bagCount, homeCount } = getQuantity(item.quantity, household);
  if (location === 'bag') return t(`units.${unit}`, { count: bagCount });
  return homeCount === null ? '' : t(`units.${homeUnit}`, { count: homeCount });
}

/** Returns the amount for the bag followed by the quantity guide. */
export function formatQuantitySummary(
  t: TFunction,
  item: BagItem,
  household: Household,
  language: Language
): string {
  const { guide } = item.text[language];
  return item.quantity
    ? t('item.summary', { amount: formatQuantity(t, item, household), guide })
    : guide;
}
