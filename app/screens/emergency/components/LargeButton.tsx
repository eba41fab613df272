import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { ButtonProps } from '@/components/Button';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { CARD_RADIUS } from '@/constants/layout';

/** A Button at the emergency area's touch size. */
export function LargeButton({ style, ...props }: ButtonProps): ReactElement {
  return <Button style={[styles.button, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: LARGE_TOUCH_SIZE,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 12,
  },
});
