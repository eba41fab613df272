import type { SituationTag } from './items';
import type { CountedAnswer, HouseholdAnswer, ProfileAnswers } from './tables';

export type Household = Pick<ProfileAnswers, 'household' | 'householdCounts'>;

export const COUNTED_ANSWERS: readonly CountedAnswer[] = [
  'children',
  'parents',
  'pets',
];

const COHABITANT_ANSWERS: readonly HouseholdAnswer[] = [
  'partner',
  'children',
  'parents',
];

export const ANSWER_BY_TAG: Record<SituationTag, HouseholdAnswer> = {
  pregnancy: 'pregnant',
  child: 'children',
  care: 'parents',
  pet: 'pets',
};

export function isCountedAnswer(
  answer: HouseholdAnswer
): answer is CountedAnswer {
  return COUNTED_ANSWERS.some(other => other === answer);
}

/** Toggles `answer` and removes the answers that it excludes. */
export function toggleHouseholdAnswer(
  answers: readonly HouseholdAnswer[],
  answer: HouseholdAnswer
): HouseholdAnswer[] {
  if (answers.includes(answer))
    return answers.filter(other => other !== answer);

  const isExcluded = (other: HouseholdAnswer): boolean =>
    answer === 'alone'
      ? COHABITANT_ANSWERS.includes(other)
      : other === 'alone' && COHABITANT_ANSWERS.includes(answer);
  return [...answers.filter(other => !isExcluded(other)), answer];
}

export function hasConflictingAnswers(
  answers: readonly HouseholdAnswer[]
): boolean {
  return (
    answers.includes('alone') &&
    answers.some(answer => COHABITANT_ANSWERS.includes(answer))
  );
}

/** Returns 0 when `answer` is not selected. */
export function getDependentCount(
  { household, householdCounts }: Household,
  answer: CountedAnswer
): number {
  return household.includes(answer) ? (householdCounts?.[answer] ?? 1) : 0;
}

/** Counts the user and everyone who lives with her. */
export function getPersonCount(household: Household): number {
  const adultCount = household.household.includes('partner') ? 2 : 1;
  return (
    adultCount +
    getDependentCount(household, 'children') +
    getDependentCount(household, 'parents')
  );
}

export function isPregnant({ household }: Household): boolean {
  return household.includes('pregnant');
}
