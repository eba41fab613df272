import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NIGHT_COLORS } from '@/constants/comfortColors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useIsCompact } from '@/hooks/useLayoutMode';

interface CaptionProps extends PropsWithChildren {
  text: string;
  hint: string | null;
}

/** Reserves two lines and a row below, so that Yoru does not move between cues. */
export function Caption({ text, hint, children }: CaptionProps): ReactElement {
  const variant = useIsCompact() ? 'heading' : 'title';
  const minHeight = 2 * TEXT_STYLES[variant].lineHeight;
  return (
    <View>
      <View style={[styles.text, { minHeight }]}>
        <AppText
          role="heading"
          variant={variant}
          maxFontSizeMultiplier={1.6}
          isCentered
        >
          {text}
        </AppText>
      </View>
      <View style={styles.row}>
        {hint ? (
          <AppText variant="caption" isCentered style={styles.hint}>
            {hint}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { justifyContent: 'center' },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { flexShrink: 1, color: NIGHT_COLORS.hint },
});
