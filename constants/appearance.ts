import type { Category, Shop } from '@/domain/items';
import type { HouseholdAnswer, Worry } from '@/domain/tables';

import type { ToneName } from './colors';
import type { IconName } from './icons';

export interface Appearance {
  icon: IconName;
  tone: ToneName;
}

export const CATEGORY_APPEARANCE: Record<Category, Appearance> = {
  hygiene: { icon: 'pad', tone: 'rose' },
  safety: { icon: 'shield-check', tone: 'accent' },
  clothing: { icon: 'tshirt-crew', tone: 'indigo' },
  health: { icon: 'medical-bag', tone: 'teal' },
  childcare: { icon: 'baby-bottle', tone: 'violet' },
  caregiving: { icon: 'human-cane', tone: 'orange' },
  pets: { icon: 'paw', tone: 'green' },
  basics: { icon: 'bag-personal', tone: 'primary' },
};

export const SHOP_APPEARANCE: Record<Shop, Appearance> = {
  drugstore: { icon: 'pill', tone: 'rose' },
  supermarket: { icon: 'cart', tone: 'green' },
  homeCenter: { icon: 'tools', tone: 'orange' },
  hundredYenShop: { icon: 'currency-jpy', tone: 'violet' },
  clothingStore: { icon: 'hanger', tone: 'indigo' },
  petShop: { icon: 'paw', tone: 'green' },
  clinic: { icon: 'stethoscope', tone: 'teal' },
  home: { icon: 'home-search', tone: 'accent' },
  other: { icon: 'star-four-points', tone: 'primary' },
};

export const HOUSEHOLD_ICONS: Record<HouseholdAnswer, IconName> = {
  alone: 'account',
  partner: 'account-heart',
  children: 'human-child',
  parents: 'human-cane',
  pets: 'paw',
  pregnant: 'human-pregnant',
};

export const WORRY_ICONS: Record<Worry, IconName> = {
  hygiene: 'pad',
  safety: 'shield-check',
  health: 'medical-bag',
  familyCare: 'account-group',
  generalPreparedness: 'compass',
};
