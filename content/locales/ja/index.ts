import { articlesJa } from './articles';
import { bagJa } from './bag';
import { comfortJa } from './comfort';
import { commonJa } from './common';
import { emergencyJa } from './emergency';
import { homeJa } from './home';
import { itemsJa } from './items';
import { moreJa } from './more';
import { profileJa } from './profile';
import { recordsJa } from './records';

export const ja = {
  ...articlesJa,
  ...bagJa,
  ...comfortJa,
  ...commonJa,
  ...emergencyJa,
  ...homeJa,
  ...itemsJa,
  ...moreJa,
  ...profileJa,
  ...recordsJa,
};
