import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

import { AppText } from '../AppText';
import { TiltedBand } from '../screen/TiltedBand';
import { MascotDisc } from './MascotDisc';
import type { MascotPose } from './poses';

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
  const isStacked = useIsStacked();
  return (
    <TiltedBand>
      <View style={[styles.hero, !isStacked && styles.row]}>
        <View style={!isStacked && styles.text}>
          <AppText variant="caption" color="onHeader">
            {caption}
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'subheading' : 'heading'}
            color="onHeader"
          >
            {title}
          </AppText>
          <View
            style={[styles.bubble, { backgroundColor: colors.speechBubble }]}
          >
            <AppText variant="caption" color="onSpeechBubble">
              {speech}
            </AppText>
          </View>
        </View>
        <View style={styles.mascot}>
          <MascotDisc pose={pose} size={isCompact ? 100 : 150} />
        </View>
      </View>
    </TiltedBand>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 8, paddingTop: 14, marginBottom: -8 },
  row: { flexDirection: 'row' },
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
