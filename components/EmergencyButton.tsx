import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';

/** The full-width button that opens the Emergency screen. */
export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      testID="emergency-button"
      label={t('common.emergency')}
      icon="alarm-light"
      variant="emergency"
      onPress={() => navigation.navigate('Emergency', undefined, { pop: true })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, borderRadius: 28 },
});
