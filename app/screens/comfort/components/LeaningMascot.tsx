import { memo } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MascotBody, MascotTail } from '@/components/mascot/MascotBody';
import { MascotHead } from '@/components/mascot/MascotHead';
import { VIEW_BOX } from '@/components/mascot/poses';
import { MASCOT_COLORS } from '@/constants/colors';
import { useIsMotionReduced } from '@/contexts/ReducedMotionContext';
import { useLoopAnimation } from '@/hooks/useLoopAnimation';
import { useTranslation } from '@/hooks/useTranslation';

const TAIL_DURATION_MS = 6000;

interface LeaningMascotProps {
  size: number;
  /** From -1 (left) to 1 (right); 0 is at rest. */
  lean: Animated.Value;
}

/** The calm pose with the head on a layer of its own, so that it can lean. */
export const LeaningMascot = memo(function LeaningMascot({
  size,
  lean,
}: LeaningMascotProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const tailRotation = useLoopAnimation(TAIL_DURATION_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: ['0deg', '7deg', '0deg'],
  });
  const headRotation = lean.interpolate({
    inputRange: [-1, 0, 1],
    outputRange: ['-8deg', '0deg', '18deg'],
  });
  const purrOpacity = lean.interpolate({
    inputRange: [-1, 0, 1],
    outputRange: [1, 0, 1],
  });
  const svgProps = { width: size, height: size, viewBox: VIEW_BOX };
  return (
    <View style={{ width: size, height: size }} aria-hidden>
      <Animated.View
        style={[styles.tail, { transform: [{ rotate: tailRotation }] }]}
      >
        <Svg {...svgProps}>
          <MascotTail />
        </Svg>
      </Animated.View>
      <View>
        <Svg {...svgProps}>
          <MascotBody />
        </Svg>
      </View>
      <Animated.View
        style={[
          styles.head,
          !isMotionReduced && { transform: [{ rotate: headRotation }] },
        ]}
      >
        <Svg {...svgProps}>
          <MascotHead pose="calm" />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.purr, { opacity: purrOpacity }]}>
        <Icon name="heart" color={MASCOT_COLORS.cheek} size={16} />
        <AppText
          variant="captionBold"
          color="onSpeechBubble"
          maxFontSizeMultiplier={1.3}
        >
          {t('comfort.purr')}
        </AppText>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  tail: { position: 'absolute', transformOrigin: '67% 89%' },
  head: { position: 'absolute', transformOrigin: '50% 54%' },
  purr: {
    position: 'absolute',
    bottom: '97%',
    right: '-12%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 16,
    borderBottomLeftRadius: 4,
    backgroundColor: MASCOT_COLORS.white,
  },
});
