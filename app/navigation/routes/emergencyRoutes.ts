import { ContactsScreen } from '@/app/screens/contacts/ContactsScreen';
import { EmergencyScreen } from '@/app/screens/emergency/EmergencyScreen';
import { EmergencySetupScreen } from '@/app/screens/emergency/EmergencySetupScreen';

import type { ScreenLoaders } from '../ScreenLoaders';

export type EmergencyParamList = {
  Emergency: undefined;
  EmergencySetup: undefined;
  Contacts: undefined;
};

export const EMERGENCY_SCREENS: ScreenLoaders<EmergencyParamList> = {
  Emergency: () => EmergencyScreen,
  EmergencySetup: () => EmergencySetupScreen,
  Contacts: () => ContactsScreen,
};
