import { openURL } from 'expo-linking';

import { toTelUrl } from '@/domain/phoneNumbers';

import type { Dialer } from '../../Dialer';

export const deviceDialer: Dialer = {
  // canOpenURL is skipped: on Android it is false without a declared tel query.
  dial: async phone => {
    await openURL(toTelUrl(phone));
  },
};
