import { articlesJa } from './articles';
import { bagJa } from './bag';
import { comfortJa } from './comfort';
import { commonJa } from './common';
import { contactsJa } from './contacts';
import { emergencyJa } from './emergency';
import { guidanceJa } from './guidance';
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
  ...contactsJa,
  ...emergencyJa,
  ...guidanceJa,
  ...homeJa,
  ...itemsJa,
  ...moreJa,
  ...profileJa,
  ...recordsJa,
};
