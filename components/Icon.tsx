import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CUSTOM_ICON_PATHS, isCustomIcon } from '@/constants/icons';
import type { IconName } from '@/constants/icons';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  style?: StyleProp<Pick<TextStyle, 'marginHorizontal'>>;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  color,
  size = 24,
  style,
}: IconProps): ReactElement {
  if (!isCustomIcon(name)) {
    // App loads the font, so the library's per-icon font check is not needed.
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.glyph, { color, fontSize: size }, style]}
      >
        {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
      </Text>
    );
  }
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={style}
      aria-hidden
    >
      <Path
        d={CUSTOM_ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    userSelect: 'none',
  },
});
