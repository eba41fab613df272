import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useLoopAnimation } from '@/hooks/useLoopAnimation';

const RIPPLE_DURATION_MS = 1400;
const BUTTON_RATIO = 0.8;

interface PlayButtonProps {
  /** The accessible name. */
  label: string;
  /** The diameter of the halo, all of which is the touch target. */
  size: number;
  isPlaying: boolean;
  /** Replaces the triangle during playback. */
  playingIcon: IconName;
  onPress: () => void;
}

function Ripple({ color }: { color: string }): ReactElement {
  const progress = useLoopAnimation(RIPPLE_DURATION_MS);
  const inputRange = [0, 1];
  const opacity = progress.interpolate({ inputRange, outputRange: [0.7, 0] });
  const scale = progress.interpolate({
    inputRange,
    outputRange: [BUTTON_RATIO, 1],
  });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.circle,
        { backgroundColor: color, opacity, transform: [{ scale }] },
      ]}
    />
  );
}

export function PlayButton({
  label,
  size,
  isPlaying,
  playingIcon,
  onPress,
}: PlayButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const buttonSize = Math.round(size * BUTTON_RATIO);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.accentContainer },
      ]}
    >
      {isPlaying && <Ripple color={colors.accent} />}
      <View
        style={[
          styles.circle,
          {
            width: buttonSize,
            height: buttonSize,
            backgroundColor: colors.accent,
          },
        ]}
      >
        <Icon
          name={isPlaying ? playingIcon : 'play'}
          color={colors.onAccent}
          size={Math.round(buttonSize * 0.58)}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
