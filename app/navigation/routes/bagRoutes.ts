import { CelebrationScreen } from '@/app/screens/bag/CelebrationScreen';
import { BagRevealScreen } from '@/app/screens/onboarding/BagRevealScreen';
import { ExpiryListScreen } from '@/app/screens/review/ExpiryListScreen';
import { ReviewScreen } from '@/app/screens/review/ReviewScreen';
import { ShareCardScreen } from '@/app/screens/share/ShareCardScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type BagParamList = {
  BagReveal: undefined;
  Celebration: undefined;
  ExpiryList: undefined;
  Review: undefined;
  ShareCard: undefined;
};

export const BAG_SCREENS: ScreenLoaders<BagParamList> = {
  BagReveal: () => BagRevealScreen,
  Celebration: () => CelebrationScreen,
  ExpiryList: () => ExpiryListScreen,
  Review: () => ReviewScreen,
  ShareCard: () => ShareCardScreen,
};
