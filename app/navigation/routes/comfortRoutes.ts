import { ComfortScreen } from '@/app/screens/comfort/ComfortScreen';
import { VoicesScreen } from '@/app/screens/voices/VoicesScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type ComfortParamList = {
  Comfort: undefined;
  Voices: undefined;
};

export const COMFORT_SCREENS: ScreenLoaders<ComfortParamList> = {
  Comfort: () => ComfortScreen,
  Voices: () => VoicesScreen,
};
