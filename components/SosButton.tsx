import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The shortcut to the Emergency screen. */
export function SosButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.sos')}
      aria-label={t('common.sosLabel')}
      icon="alarm-light"
      variant="emergency"
      isSmall
      onPress={() => navigation.navigate('Emergency', undefined, { pop: true })}
    />
  );
}
