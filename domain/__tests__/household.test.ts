import { getPersonCount, toggleHouseholdAnswer } from '../household';

it('removes cohabitants but not pets or pregnancy when "alone" is selected', () => {
  expect(
    toggleHouseholdAnswer(
      ['partner', 'children', 'parents', 'pets', 'pregnant'],
      'alone'
    )
  ).toEqual(['pets', 'pregnant', 'alone']);
});

it.each(['partner', 'children', 'parents'])(
  'removes "alone" when %s is selected',
  answer => {
    expect(toggleHouseholdAnswer(['alone'], answer)).toEqual([answer]);
  }
);

it('deselects a selected answer', () => {
  expect(toggleHouseholdAnswer(['alone', 'pets'], 'pets')).toEqual(['alone']);
});

it('counts people, with a default of 1 per selected answer', () => {
  const household = {
    household: ['partner', 'children', 'parents', 'pets'],
    householdCounts: { children: 2 },
  };

  expect(getPersonCount(household)).toBe(5);
});

it('ignores the count of a deselected answer', () => {
  expect(
    getPersonCount({ household: ['alone'], householdCounts: { children: 2 } })
  ).toBe(1);
});
