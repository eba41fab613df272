import { getDependentCount, getPersonCount, isPregnant } from './household';
import type { Household } from './household';

const WEIGHT_GUIDE_GRAMS = 10_000;
const PREGNANCY_WEIGHT_GUIDE_GRAMS = 5_000;

export interface QuantityRule {
  /** What `bagAmount` and `homeAmount` are multiplied by. */
  basis: 'household' | 'person' | 'children' | 'parents' | 'pets';
  bagAmount: number;
  homeAmount?: number;
  /** Estimated weight of one unit. */
  unitGrams: number;
}

export interface Quantity {
  bagCount: number;
  homeCount: number | null;
}

export function getQuantity(
  rule: QuantityRule,
  household: Household
): Quantity {
  const multiplier = getMultiplier(rule.basis, household);
  return {
    bagCount: rule.bagAmount * multiplier,
    homeCount: rule.homeAmount ? rule.homeAmount * multiplier : null,
  };
}

function getMultiplier(
  basis: QuantityRule['basis'],
  household: Household
): number {
  if (basis === 'household') return 1;
  if (basis === 'person') return getPersonCount(household);
  // The minimum of 1 covers an expected baby and items that do not apply.
  return Math.max(1, getDependentCount(household, basis));
}

/** Items without a quantity rule (custom items) contribute no weight. */
export function getWeightGrams(
  items: readonly { quantity?: QuantityRule }[],
  household: Household
): number {
  return items.reduce(
    (totalGrams, { quantity }) =>
      quantity
        ? totalGrams +
          getQuantity(quantity, household).bagCount * quantity.unitGrams
        : totalGrams,
    0
  );
}

export function getWeightGuideGrams(household: Household): number {
  return isPregnant(household)
    ? PREGNANCY_WEIGHT_GUIDE_GRAMS
    : WEIGHT_GUIDE_GRAMS;
}
