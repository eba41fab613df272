import type { IconName } from '@/constants/icons';
import type { PlanItem, Shop } from '@/domain/items';
import type { QuantityRule } from '@/domain/quantity';

type QuantityUnit =
  | 'book'
  | 'bottle'
  | 'day'
  | 'feed'
  | 'glovePair'
  | 'liter'
  | 'meal'
  | 'pack'
  | 'pair'
  | 'piece'
  | 'roll'
  | 'set'
  | 'sheet'
  | 'use';

export type StorageLocation = 'bag' | 'home';

/** `unitGrams` is 0 for an item that is worn or carried outside the bag. */
interface ItemQuantity extends QuantityRule {
  unit: QuantityUnit;
  /** The unit of `homeAmount`, where it differs from `unit`. */
  homeUnit?: QuantityUnit;
  /** Amounts that follow from a cited source; the others are the app's own. */
  sourcedAmounts: readonly StorageLocation[];
}

export interface ItemDefinition extends Omit<PlanItem, 'isCustom'> {
  icon: IconName;
  shop: Shop;
  quantity?: ItemQuantity;
  /** Never named in a notification, and off the share card by default. */
  isPrivate?: boolean;
  canExpire?: boolean;
  usesBattery?: boolean;
  sourceIds: readonly string[];
}

export interface ItemText {
  title: string;
  /** The quantity guide, shown after the computed amount. */
  guide: string;
  reason: string;
  /** Additional search terms, such as synonyms and kana readings. */
  keywords?: string;
}
