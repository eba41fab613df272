import { isPracticeDay } from '../messageDial';

it.each(['06-01', '11-15', '01-03', '01-21', '08-30', '09-05'])(
  'includes %s',
  monthDay => {
    expect(isPracticeDay(`2027-${monthDay}`)).toBe(true);
  }
);

it.each(['06-02', '01-04', '01-14', '01-22', '08-29', '09-06'])(
  'excludes %s',
  monthDay => {
    expect(isPracticeDay(`2027-${monthDay}`)).toBe(false);
  }
);
