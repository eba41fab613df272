import { AboutScreen } from '@/app/screens/more/AboutScreen';
import { DonationsScreen } from '@/app/screens/more/DonationsScreen';
import { EditAnswerScreen } from '@/app/screens/more/EditAnswerScreen';
import { LibrariesScreen } from '@/app/screens/more/LibrariesScreen';
import { LicenseScreen } from '@/app/screens/more/LicenseScreen';
import { ReceiptScreen } from '@/app/screens/more/ReceiptScreen';
import { SettingsScreen } from '@/app/screens/more/SettingsScreen';
import { SourcesScreen } from '@/app/screens/more/SourcesScreen';
import type { Question } from '@/domain/profileDraft';

import type { ScreenLoaders } from '../ScreenLoaders';

export type MoreParamList = {
  Settings: undefined;
  EditAnswer: { question: Question };
  Donations: undefined;
  Receipt: { period: string };
  About: undefined;
  Sources: undefined;
  Libraries: undefined;
  License: { name: string };
};

export const MORE_SCREENS: ScreenLoaders<MoreParamList> = {
  Settings: () => SettingsScreen,
  EditAnswer: () => EditAnswerScreen,
  Donations: () => DonationsScreen,
  Receipt: () => ReceiptScreen,
  About: () => AboutScreen,
  Sources: () => SourcesScreen,
  Libraries: () => LibrariesScreen,
  License: () => LicenseScreen,
};
