import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { MASCOT_COLORS as COLORS } from '@/constants/colors';

import type { MascotPose } from './poses';

const LINE = { fill: 'none', strokeLinecap: 'round' } as const;

function Book(): ReactElement {
  return (
    <>
      <Path d="M74 160q26-5 46 8q20-13 46-8v10H74z" fill={COLORS.white} />
      <Path
        d="M68 165q30-4 52 9q22-13 52-9v44q-30-4-52 9q-22-13-52-9z"
        fill={COLORS.prop}
      />
      <Path
        d="M120 175v41"
        stroke={COLORS.propShade}
        strokeWidth={3}
        {...LINE}
      />
      <Path
        d="M133 182q11-5 24-5M133 192q8-4 16-4"
        stroke={COLORS.white}
        strokeWidth={3}
        {...LINE}
      />
      <Ellipse cx={69} cy={192} rx={9} ry={11} fill={COLORS.furHighlight} />
      <Ellipse cx={171} cy={192} rx={9} ry={11} fill={COLORS.furHighlight} />
    </>
  );
}

function Backpack(): ReactElement {
  return (
    <>
      <Path
        d="M50 160v-5q0-9 10-9t10 9v5"
        stroke={COLORS.propShade}
        strokeWidth={5}
        {...LINE}
      />
      <Rect x={28} y={157} width={64} height={71} rx={19} fill={COLORS.prop} />
      <Rect
        x={39}
        y={196}
        width={42}
        height={24}
        rx={8}
        fill={COLORS.propShade}
      />
      <Path
        d="M60 169v16M52 177h16"
        stroke={COLORS.white}
        strokeWidth={5}
        {...LINE}
      />
      <Path d="M47 204h26" stroke={COLORS.scarf} strokeWidth={3} {...LINE} />
      <Ellipse cx={93} cy={184} rx={10} ry={9} fill={COLORS.furHighlight} />
    </>
  );
}

function QuestionMark(): ReactElement {
  return (
    <>
      <Path
        d="M191 46c1-14 23-14 23 0c0 9-12 9-12 19"
        stroke={COLORS.prop}
        strokeWidth={6.5}
        {...LINE}
      />
      <Circle cx={202} cy={77} r={4} fill={COLORS.prop} />
    </>
  );
}

export function MascotAccessory({
  pose,
}: {
  pose: MascotPose;
}): ReactElement | null {
  if (pose === 'reading') return <Book />;
  if (pose === 'carrying') return <Backpack />;
  if (pose === 'puzzled') return <QuestionMark />;
  return null;
}
