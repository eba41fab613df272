import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CUSTOM_ICON_PATHS, isCustomIcon } from '@/constants/icons';
import type { IconName } from '@/constants/icons';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  color,
  size = 24,
}: IconProps): ReactElement {
  if (!isCustomIcon(name)) {
    return (
      <MaterialCommunityIcons
        name={name}
        color={color}
        size={size}
        aria-hidden
      />
    );
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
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
