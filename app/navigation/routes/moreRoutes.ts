import { EditAnswerScreen } from '@/app/screens/more/EditAnswerScreen';
import { SettingsScreen } from '@/app/screens/more/SettingsScreen';
import type { Question } from '@/domain/profileDraft';

import type { ScreenLoaders } from '../ScreenLoaders';

export type MoreParamList = {
  Settings: undefined;
  EditAnswer: { question: Question };
};

export const MORE_SCREENS: ScreenLoaders<MoreParamList> = {
  Settings: () => SettingsScreen,
  EditAnswer: () => EditAnswerScreen,
};
