import { getDisplayedStreak, getStreakWeek, updateStreak } from '../streak';

const createStreak = lastCompletedDate => ({
  current: 3,
  best: 5,
  lastCompletedDate,
});

describe('updateStreak', () => {
  it('starts at 1', () => {
    expect(updateStreak({ current: 0, best: 0 }, '2027-01-10')).toEqual({
      current: 1,
      best: 1,
      lastCompletedDate: '2027-01-10',
    });
  });

  it('adds 1 after yesterday', () => {
    expect(updateStreak(createStreak('2027-01-09'), '2027-01-10').current).toBe(
      4
    );
  });

  it('adds 1 across a daylight saving change', () => {
    expect(updateStreak(createStreak('2027-03-14'), '2027-03-15').current).toBe(
      4
    );
  });

  it('resets to 1 after a missed day and keeps the best', () => {
    expect(
      updateStreak(createStreak('2027-01-08'), '2027-01-10')
    ).toMatchObject({ current: 1, best: 5 });
  });

  it.each(['2027-01-10', '2027-01-11', '2027-01-12'])(
    'is unchanged when the last day is %s',
    lastDate => {
      expect(updateStreak(createStreak(lastDate), '2027-01-10')).toEqual(
        createStreak(lastDate)
      );
    }
  );

  it('resets to 1 when the last day is 3 days ahead', () => {
    expect(updateStreak(createStreak('2027-01-13'), '2027-01-10').current).toBe(
      1
    );
  });
});

describe('getDisplayedStreak', () => {
  it('shows a streak that ended yesterday', () => {
    expect(
      getDisplayedStreak(createStreak('2027-01-09'), '2027-01-10', false)
    ).toBe(3);
  });

  it('shows 0 after a missed day', () => {
    expect(
      getDisplayedStreak(createStreak('2027-01-08'), '2027-01-10', false)
    ).toBe(0);
  });

  it('shows the streak after westward travel', () => {
    expect(
      getDisplayedStreak(createStreak('2027-03-10'), '2027-03-09', false)
    ).toBe(3);
  });

  it('shows the streak as it ended while the bag is complete', () => {
    expect(
      getDisplayedStreak(createStreak('2026-10-01'), '2027-01-10', true)
    ).toBe(3);
  });
});

it('marks the days of the current streak in the week', () => {
  const completedDays = getStreakWeek(
    createStreak('2027-01-10'),
    '2027-01-10'
  ).filter(day => day.isCompleted);

  expect(completedDays.map(day => day.date)).toEqual([
    '2027-01-08',
    '2027-01-09',
    '2027-01-10',
  ]);
});
