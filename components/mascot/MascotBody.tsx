import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { MASCOT_COLORS as COLORS } from '@/constants/colors';

export function MascotTail(): ReactElement {
  return (
    <Path
      d="M160 214c34 4 50-14 44-38c-3-12 0-21 10-24"
      fill="none"
      stroke={COLORS.fur}
      strokeWidth={17}
      strokeLinecap="round"
    />
  );
}

export function MascotBody(): ReactElement {
  return (
    <>
      <Ellipse
        cx={122}
        cy={228}
        rx={66}
        ry={7}
        fill={COLORS.pupil}
        opacity={0.12}
      />
      <Path
        d="M88 132c-17 20-25 48-22 70c2 17 14 25 30 25h48c16 0 28-8 30-25c3-22-5-50-22-70z"
        fill={COLORS.fur}
      />
      <Path
        d="M96 190v24M120 194v22M144 190v24"
        stroke={COLORS.furHighlight}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={106} cy={221} rx={14} ry={8.5} fill={COLORS.furHighlight} />
      <Ellipse cx={134} cy={221} rx={14} ry={8.5} fill={COLORS.furHighlight} />
      <Path
        d="M79 138q41 18 82 0l3 10q-16 22-40 35q-4 2-8 0q-24-13-40-35z"
        fill={COLORS.scarf}
      />
      <Path d="M79 138q41 18 82 0l3 10q-44 19-88 0z" fill={COLORS.scarfFold} />
      <Circle cx={120} cy={170} r={3} fill={COLORS.white} />
      <Circle cx={106} cy={164} r={2} fill={COLORS.white} />
      <Circle cx={134} cy={164} r={2} fill={COLORS.white} />
    </>
  );
}
