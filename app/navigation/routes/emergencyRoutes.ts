import { ContactsScreen } from '@/app/screens/contacts/ContactsScreen';
import { AfterShakingScreen } from '@/app/screens/emergency/AfterShakingScreen';
import { EmergencyScreen } from '@/app/screens/emergency/EmergencyScreen';
import { EmergencySetupScreen } from '@/app/screens/emergency/EmergencySetupScreen';
import { HelplinesScreen } from '@/app/screens/emergency/HelplinesScreen';
import { MessageDialScreen } from '@/app/screens/emergency/MessageDialScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type EmergencyParamList = {
  Emergency: undefined;
  EmergencySetup: undefined;
  /** `isAdding` opens the form at once. */
  Contacts: { isAdding: boolean } | undefined;
  MessageDial: undefined;
  AfterShaking: undefined;
  Helplines: undefined;
};

export const EMERGENCY_SCREENS: ScreenLoaders<EmergencyParamList> = {
  Emergency: () => EmergencyScreen,
  EmergencySetup: () => EmergencySetupScreen,
  Contacts: () => ContactsScreen,
  MessageDial: () => MessageDialScreen,
  AfterShaking: () => AfterShakingScreen,
  Helplines: () => HelplinesScreen,
};
