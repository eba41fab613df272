import { articlesEn } from './articles';
import { bagEn } from './bag';
import { comfortEn } from './comfort';
import { commonEn } from './common';
import { contactsEn } from './contacts';
import { emergencyEn } from './emergency';
import { guidanceEn } from './guidance';
import { homeEn } from './home';
import { itemsEn } from './items';
import { moreEn } from './more';
import { profileEn } from './profile';
import { recordsEn } from './records';

export const en = {
  ...articlesEn,
  ...bagEn,
  ...comfortEn,
  ...commonEn,
  ...contactsEn,
  ...emergencyEn,
  ...guidanceEn,
  ...homeEn,
  ...itemsEn,
  ...moreEn,
  ...profileEn,
  ...recordsEn,
};
