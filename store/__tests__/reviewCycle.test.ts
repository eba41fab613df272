import { createCheckedStates, createProfile } from '@/dev/scenarios/sampleData';
import { getReviewDate } from '@/domain/review';
import { createServicesAt, launchStore } from '@/test/createTestStore';

const profile = createProfile();
const LAST_ITEM_ID = 'dry-shampoo';

async function launchWithChecks(checkedCount, reviewCycle = {}) {
  const itemStates = createCheckedStates(profile, checkedCount, '2026-10-01');
  const store = await launchStore(createServicesAt('2026-11-30T10:00'), {
    profile,
    itemStates,
    reviewCycle,
  });
  return {
    actions: store.getState(),
    getDate: () => getReviewDate(store.getState().tables.reviewCycle),
  };
}

it('schedules the review when the last item is skipped', async () => {
  const { actions, getDate } = await launchWithChecks(-1);

  await actions.updateItem(LAST_ITEM_ID, { skipped: true });

  expect(getDate()).toBe('2027-02-28');
});

it('schedules the review when a profile edit completes the bag', async () => {
  const { actions, getDate } = await launchWithChecks(-1);
  await actions.setItemChecked('pet-food', false);
  await actions.setItemChecked(LAST_ITEM_ID, true);

  await actions.saveProfile({ ...profile, household: ['partner'] });

  expect(getDate()).toBe('2027-02-28');
});

it('schedules a missing review for a bag that is complete at launch', async () => {
  const { getDate } = await launchWithChecks(Infinity);

  expect(getDate()).toBe('2027-02-28');
});

it('keeps the review after an uncheck', async () => {
  const { actions, getDate } = await launchWithChecks(Infinity, {
    nextReviewAt: '2027-01-01T12:00:00',
  });

  await actions.setItemChecked(LAST_ITEM_ID, false);

  expect(getDate()).toBe('2027-01-01');
});

it('keeps a due review when the bag becomes complete again', async () => {
  const { actions, getDate } = await launchWithChecks(-1, {
    nextReviewAt: '2026-11-20T12:00:00',
  });

  await actions.setItemChecked(LAST_ITEM_ID, true);

  expect(getDate()).toBe('2026-11-20');
});

it('sets the next review 3 months from the day a review is finished', async () => {
  const { actions, getDate } = await launchWithChecks(Infinity, {
    nextReviewAt: '2026-11-01T12:00:00',
  });

  await actions.finishReview();

  expect(getDate()).toBe('2027-02-28');
});
