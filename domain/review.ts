import { addLocalMonths, toDate, toLocalDate } from './dates';
import type { LocalDate } from './dates';
import type { ReviewCycle } from './tables';

const REVIEW_INTERVAL_MONTHS = 3;
// An instant at noon keeps its calendar date across most time zone changes.
const REVIEW_TIME = '12:00';

export function getReviewDate({ nextReviewAt }: ReviewCycle): LocalDate | null {
  return nextReviewAt ? toLocalDate(nextReviewAt) : null;
}

export function isReviewDue(cycle: ReviewCycle, today: LocalDate): boolean {
  const reviewDate = getReviewDate(cycle);
  return reviewDate !== null && reviewDate <= today;
}

/** Sets the next review to 3 months after `today`. */
export function scheduleNextReview(
  cycle: ReviewCycle,
  today: LocalDate
): ReviewCycle {
  const reviewDate = addLocalMonths(today, REVIEW_INTERVAL_MONTHS);
  return {
    ...cycle,
    nextReviewAt: toDate(reviewDate, REVIEW_TIME).toISOString(),
  };
}

/** Returns the cycle after the bag becomes complete; a due review stays due. */
export function recordCompletion(cycle: ReviewCycle, now: Date): ReviewCycle {
  const today = toLocalDate(now);
  const completedCycle = { ...cycle, completedAllAt: now.toISOString() };
  return isReviewDue(cycle, today)
    ? completedCycle
    : scheduleNextReview(completedCycle, today);
}
