import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { createProfile } from '@/dev/scenarios/sampleData';

import { addLocalDays } from '../dates';
import { planNotifications } from '../notifications';
import { DEFAULT_TABLES } from '../tables';

const PERIODS = [
  { id: 1, startDate: '2026-12-04' },
  { id: 2, startDate: '2027-01-01' },
];

function createPlanAt(now, tables = {}) {
  return planNotifications(
    { ...DEFAULT_TABLES, profile: createProfile(), ...tables },
    BUNDLED_ITEMS,
    new Date(now)
  );
}

function getDays(kind, tables, now = '2027-01-10T10:00') {
  return createPlanAt(now, tables)
    .filter(notification => notification.kind === kind)
    .map(notification => notification.day);
}

it('plans nothing before onboarding', () => {
  expect(createPlanAt('2027-01-10T10:00', { profile: null })).toEqual([]);
});

it('plans 28 daily reminders', () => {
  expect(getDays('daily')).toHaveLength(28);
});

it('keeps the local reminder time across a daylight saving change', () => {
  const hours = createPlanAt('2027-03-10T10:00').map(({ date }) =>
    date.getHours()
  );

  expect(new Set(hours)).toEqual(new Set([20]));
});

it('skips a completed day', () => {
  const dailySuggestion = {
    date: '2027-01-10',
    itemId: 'whistle',
    completed: true,
  };

  expect(getDays('daily', { dailySuggestion })[0]).toBe('2027-01-11');
});

it('skips a reminder time that has passed', () => {
  expect(getDays('daily', {}, '2027-01-10T20:00')[0]).toBe('2027-01-11');
});

it('stops daily reminders while the bag is complete', () => {
  const itemStates = BUNDLED_ITEMS.map(item => ({
    itemId: item.id,
    checked: true,
  }));

  expect(getDays('daily', { itemStates })).toEqual([]);
});

it('merges expiry reminders by day, 30 days and 1 day ahead', () => {
  const itemStates = ['drinking-water', 'pet-food'].map(itemId => ({
    itemId,
    checked: true,
    expiry: '2027-03-31',
  }));

  expect(getDays('expiry', { itemStates })).toEqual([
    '2027-03-01',
    '2027-03-30',
  ]);
});

it('plans one supply reminder 3 days before the expected start', () => {
  expect(getDays('supplies', { periods: PERIODS })).toEqual(['2027-01-26']);
});

it('keeps the review and supply reminders within the limit of 50', () => {
  const plan = createPlanAt('2027-01-10T10:00', {
    periods: PERIODS,
    reviewCycle: { nextReviewAt: '2027-04-10T12:00:00' },
    itemStates: BUNDLED_ITEMS.map((item, index) => ({
      itemId: item.id,
      checked: false,
      expiry: addLocalDays('2027-01-12', index),
    })),
  });

  expect(plan).toHaveLength(50);
  expect(plan.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['review:2027-04-10', 'supplies:2027-01-26'])
  );
});
