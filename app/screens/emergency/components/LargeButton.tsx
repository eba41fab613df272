import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { ButtonProps } from '@/components/Button';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { CARD_RADIUS } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useIsStacked } from '@/hooks/useLayoutMode';

/** A Button at the emergency area's touch size and text scale limit. */
export function LargeButton({
  icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <Button
      icon={isStacked ? undefined : icon}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LARGE_TOUCH_SIZE,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 12,
  },
});
