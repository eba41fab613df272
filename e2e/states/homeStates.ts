import type { Driver, ScreenState } from './ScreenState';

const checkDailyItem = ({ clickTestId }: Driver): Promise<void> =>
  clickTestId('daily-item-button');
const openShareCard = ({ t, click }: Driver): Promise<void> =>
  click(t('share.description'));

export const HOME_STATES: ScreenState[] = [
  { name: 'home', scenario: 'usual' },
  { name: 'home-done', scenario: 'usual', open: checkDailyItem },
  { name: 'home-long-name', scenario: 'family' },
  {
    name: 'home-notices',
    scenario: 'notifications-denied,expiring',
    open: ({ scrollToEnd }) => scrollToEnd(),
  },
  { name: 'home-complete', scenario: 'complete' },
  { name: 'home-review-due', scenario: 'review-due' },
  { name: 'home-write-error', scenario: 'write-error' },
  { name: 'home-read-error', scenario: 'read-error' },
  { name: 'launch-error', scenario: 'profile-read-error' },
  { name: 'celebration', scenario: 'last-item', open: checkDailyItem },
  {
    name: 'review',
    scenario: 'review-due',
    open: ({ t, click }) => click(t('home.reviewDue.action')),
  },
  {
    name: 'review-end',
    scenario: 'review-due',
    open: async ({ t, click, scrollToEnd }) => {
      await click(t('home.reviewDue.action'));
      await scrollToEnd();
    },
  },
  {
    name: 'expiry-list',
    scenario: 'expiring',
    open: ({ t, click }) => click(t('home.expiryDescription')),
  },
  { name: 'share-0', scenario: 'usual', open: openShareCard },
  { name: 'share-1', scenario: 'checked-one', open: openShareCard },
  { name: 'share-3', scenario: 'checked-three', open: openShareCard },
  { name: 'share-30', scenario: 'checked-thirty', open: openShareCard },
];
