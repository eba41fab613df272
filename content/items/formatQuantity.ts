import type { TFunction } from 'i18next';

import type { Household } from '@/domain/household';
import { getQuantity } from '@/domain/quantity';

import type { BagItem } from './bagItems';
import type { StorageLocation } from './ItemDefinition';

/** Returns the amount for `household`, or '' when `item` has none at `location`. */
export function formatQuantity(
  t: TFunction,
  item: BagItem,
  household: Household,
  location: StorageLocation = 'bag'
): string {
  if (!item.quantity)
    return location === 'bag' ? (item.customQuantity ?? '') : '';

  const { unit, homeUnit = unit } = item.quantity;
  const { bagCount, homeCount } = getQuantity(item.quantity, household);
  if (location === 'bag') return t(`units.${unit}`, { count: bagCount });
  return homeCount === null ? '' : t(`units.${homeUnit}`, { count: homeCount });
}
