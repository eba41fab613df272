import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { IconButton } from '../IconButton';

interface BackButtonProps {
  color?: ColorName;
  /** Replaces the default, which returns to the previous screen. */
  onPress?: () => void;
}

export function BackButton({ color, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color={color}
      onPress={onPress ?? (() => navigation.goBack())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -12, marginRight: -8 },
});
