import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useLayoutMode';

import { AppText } from '../AppText';
import { TiltedBand } from '../screen/TiltedBand';
import { MascotDisc } from './MascotDisc';
import type { MascotPose } from './poses';
import { useMascotSize } from './useMascotSize';

interface MascotHeroProps {
  pose: MascotPose;
  caption: string;
  title: string;
  speech: string;
}

/** A tilted band with a title, and the mascot beside its speech bubble. */
export function MascotHero({
  pose,
  caption,
  title,
  speech,
}: MascotHeroProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const mascotSize = useMascotSize({ regular: 150, compact: 100 });
  return (
    <TiltedBand>
      <View style={styles.hero}>
        <View style={styles.text}>
          <AppText
            variant="caption"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {caption}
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'subheading' : 'heading'}
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <View
            style={[styles.bubble, { backgroundColor: colors.speechBubble }]}
          >
            <AppText
              variant="caption"
              color="onSpeechBubble"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {speech}
            </AppText>
          </View>
        </View>
        <View style={styles.mascot}>
          <MascotDisc pose={pose} size={mascotSize} />
        </View>
      </View>
    </TiltedBand>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', gap: 8, paddingTop: 14, marginBottom: -8 },
  text: { flex: 1 },
  bubble: {
    marginTop: 10,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 4,
  },
  mascot: { alignSelf: 'flex-end' },
});
