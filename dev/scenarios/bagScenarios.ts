import { addLocalDays, toDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { CATEGORIES, updateItemState } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import type { ItemState, Tables } from '@/domain/tables';
import { getTableKey } from '@/store/persistence/storageKeys';

import {
  createCheckedStates,
  createProfile,
  createUsualTables,
} from './sampleData';
import type { Scenario } from './Scenario';

function addExpiryDates(
  itemStates: ItemState[],
  today: LocalDate
): ItemState[] {
  const offsets = {
    'pet-food': -1,
    'body-wipes': 12,
    'portable-toilets': 1500,
  };
  return Object.entries(offsets).reduce(
    (states, [itemId, dayCount]) =>
      updateItemState(states, itemId, {
        expiry: addLocalDays(today, dayCount),
      }),
    itemStates
  );
}

function createCompleteTables(
  today: LocalDate,
  daysUntilReview: number
): Partial<Tables> & Pick<Tables, 'itemStates'> {
  const profile = createProfile();
  const completionDate = addLocalDays(today, daysUntilReview - 90);
  return {
    profile,
    itemStates: createCheckedStates(profile, Infinity, completionDate),
    streak: { current: 21, best: 21, lastCompletedDate: completionDate },
    reviewCycle: {
      completedAllAt: toDate(completionDate).toISOString(),
      nextReviewAt: toDate(addLocalDays(today, daysUntilReview)).toISOString(),
    },
  };
}

function createCheckedTodayScenario(itemCount: number): Scenario {
  return (_, today) => ({
    ...createUsualTables(today),
    itemStates: createCheckedStates(createProfile(), itemCount, today),
  });
}

export const BAG_SCENARIOS: Record<string, Scenario> = {
  fresh: () => ({}),
  'first-day': () => ({ profile: createProfile({ household: ['alone'] }) }),
  usual: (_, today) => createUsualTables(today),
  family: () => ({
    profile: createProfile({
      displayName: 'Wilhelmina Takahashi',
      household: ['partner', 'children', 'parents', 'pets', 'pregnant'],
      householdCounts: { children: 2 },
      topWorry: 'familyCare',
    }),
    streak: { current: 12, best: 12, lastCompletedDate: '2026-12-20' },
  }),
  expiring: (_, today) => {
    const tables = createUsualTables(today);
    return { ...tables, itemStates: addExpiryDates(tables.itemStates, today) };
  },
  'checked-one': createCheckedTodayScenario(1),
  'checked-three': createCheckedTodayScenario(3),
  'checked-thirty': createCheckedTodayScenario(30),
  'last-item': (_, today) => ({
    ...createUsualTables(today),
    itemStates: createCheckedStates(
      createProfile(),
      -1,
      addLocalDays(today, -1)
    ),
  }),
  complete: (_, today) => createCompleteTables(today, 60),
  'review-due': (_, today) => {
    const tables = createCompleteTables(today, -2);
    return { ...tables, itemStates: addExpiryDates(tables.itemStates, today) };
  },
  'many-items': (_, today) => {
    const tables = createUsualTables(today);
    const customItems = Array.from(
      { length: LIMITS.customItemCount },
      (_item, index) => ({
        id: `custom-${index}`,
        name: `Own item ${index + 1}`,
        category: CATEGORIES[index % CATEGORIES.length] ?? 'basics',
        quantity: '2 packs',
      })
    );
    const customStates = customItems.map(({ id }, index) => ({
      itemId: id,
      checked: index % 2 === 0,
      expiry: addLocalDays(today, 11 * index),
    }));
    return {
      ...tables,
      customItems,
      itemStates: [...tables.itemStates, ...customStates],
    };
  },
  'notifications-denied': (services, today) => {
    services.notifier.permission = 'denied';
    return createUsualTables(today);
  },
  'write-error': (services, today) => {
    services.storage.remainingWriteCount = 0;
    return createUsualTables(today);
  },
  'read-error': (services, today) => {
    services.storage.unreadableKeys.add(getTableKey('itemStates'));
    return createUsualTables(today);
  },
  'profile-read-error': (services, today) => {
    services.storage.unreadableKeys.add(getTableKey('profile'));
    return createUsualTables(today);
  },
  'corrupt-data': (services, today) => {
    services.storage.backend.setItem(getTableKey('contacts'), '[{"id":1,');
    return createUsualTables(today);
  },
};
