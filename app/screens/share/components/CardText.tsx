import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';

interface CardTextProps extends TextProps {
  size: number;
  color: string;
}

/** Text of the exported image, which ignores the system text size. */
export function CardText({
  size,
  color,
  style,
  ...textProps
}: CardTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        {
          fontFamily: FONT_FAMILIES.bold,
          fontSize: size,
          lineHeight: size * 1.35,
          color,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
