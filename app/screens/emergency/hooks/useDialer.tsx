import { useState } from 'react';
import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { DialByHandDialog } from '../modals/DialByHandDialog';

interface DialerControls {
  dialNumber: (phone: string) => void;
  /** Shows the number after a failure; render it in the screen. */
  dialog: ReactElement | null;
}

export function useDialer(): DialerControls {
  const { dialer, logger } = useServices();
  const [failedPhone, setFailedPhone] = useState<string | null>(null);
  return {
    dialNumber: phone => {
      dialer.dial(phone).catch(error => {
        logger.logError('Dialer.dial failed', error);
        setFailedPhone(phone);
      });
    },
    dialog: failedPhone ? (
      <DialByHandDialog
        phone={failedPhone}
        onDismiss={() => setFailedPhone(null)}
      />
    ) : null,
  };
}
