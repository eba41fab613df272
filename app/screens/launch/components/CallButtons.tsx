import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FIRE_AND_AMBULANCE_NUMBER, POLICE_NUMBER } from '@/content/helplines';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';

const PHONE_NUMBERS = {
  police: POLICE_NUMBER,
  fire: FIRE_AND_AMBULANCE_NUMBER,
};

/**
 * Dials 110 and 119 without the Emergency screen's components, whose failure
 * it replaces. Each label shows the digits, in case the phone app does not open.
 */
export function CallButtons(): ReactElement[] {
  const { t } = useTranslation();
  const { dialer, logger } = useServices();
  return (['police', 'fire'] as const).map(key => (
    <Button
      key={key}
      label={t('emergency.callLabel', {
        phone: PHONE_NUMBERS[key],
        name: t(`emergency.${key}`),
      })}
      icon="phone"
      variant="emergency"
      onPress={() =>
        dialer
          .dial(PHONE_NUMBERS[key])
          .catch(error => logger.logError('Dialer.dial failed', error))
      }
    />
  ));
}
