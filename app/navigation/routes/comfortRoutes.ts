import { ComfortScreen } from '@/app/screens/comfort/ComfortScreen';
import { RecordVoiceScreen } from '@/app/screens/voices/RecordVoiceScreen';
import { VoicesScreen } from '@/app/screens/voices/VoicesScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type ComfortParamList = {
  Comfort: undefined;
  RecordVoice: { slot: number };
  Voices: undefined;
};

export const COMFORT_SCREENS: ScreenLoaders<ComfortParamList> = {
  Comfort: () => ComfortScreen,
  RecordVoice: () => RecordVoiceScreen,
  Voices: () => VoicesScreen,
};
