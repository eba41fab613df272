import { BUNDLED_ITEMS } from '@/content/items/bagItems';

import { getQuantity, getWeightGrams, getWeightGuideGrams } from '../quantity';

const getItem = itemId => BUNDLED_ITEMS.find(item => item.id === itemId);
const FAMILY = {
  household: ['partner', 'children', 'pets'],
  householdCounts: { children: 2, pets: 3 },
};

it.each([
  ['portable-toilets', { bagCount: 60, homeCount: 140 }],
  ['baby-diapers', { bagCount: 20, homeCount: 140 }],
  ['pet-id-tag', { bagCount: 3, homeCount: null }],
  ['sanitary-pads', { bagCount: 30, homeCount: null }],
])('computes %s for a family of four with three pets', (itemId, expected) => {
  expect(getQuantity(getItem(itemId).quantity, FAMILY)).toEqual(expected);
});

it('counts an expected baby as one child', () => {
  expect(
    getQuantity(getItem('baby-diapers').quantity, { household: ['pregnant'] })
      .bagCount
  ).toBe(10);
});

it('weighs the bag amount, and ignores items without a rule', () => {
  expect(getWeightGrams([getItem('drinking-water'), {}], FAMILY)).toBe(4160);
});

it.each([
  ['alone', 10_000],
  ['pregnant', 5000],
])('has a weight guide for %s of %i g', (answer, expected) => {
  expect(getWeightGuideGrams({ household: [answer] })).toBe(expected);
});
