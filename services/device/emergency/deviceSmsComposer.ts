import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from '../../SmsComposer';

export const deviceSmsComposer: SmsComposer = {
  open: async ({ recipients, body }) => {
    if (!(await isAvailableAsync())) return 'unavailable';
    // The result is ignored: Android always answers 'unknown'.
    await sendSMSAsync(recipients, body);
    return 'closed';
  },
};
