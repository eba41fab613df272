import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { useTranslation } from '@/hooks/useTranslation';

import { IconButton } from '../IconButton';

interface BackButtonProps {
  color?: ColorName;
  /** Enlarges the touch target, not the icon, for the emergency area. */
  isLarge?: boolean;
  /** Replaces the default, which returns to the previous screen. */
  onPress?: () => void;
}

export function BackButton({
  color,
  isLarge = false,
  onPress,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color={color}
      onPress={onPress ?? (() => navigation.goBack())}
      style={isLarge ? styles.largeButton : styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -12, marginRight: -8 },
  // It reaches from the screen's edge over the start of the title.
  largeButton: {
    width: LARGE_TOUCH_SIZE,
    height: LARGE_TOUCH_SIZE,
    marginVertical: -8,
    marginLeft: -16,
    marginRight: -28,
    paddingRight: 16,
    zIndex: 1,
  },
});
