import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTranslation } from '@/hooks/useTranslation';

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
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      onPress={() => navigation.navigate('Emergency', undefined, { pop: true })}
    />
  );
}
