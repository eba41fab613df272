import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MASCOT_COLORS as COLORS } from '@/constants/colors';

import { POSES, getHeadTransform } from './poses';
import type { EyeShape, MascotPose } from './poses';

const EYE_PATHS = {
  smiling: 'M78 103q13-17 26 0M136 103q13-17 26 0',
  closed: 'M78 98q13 12 26 0M136 98q13 12 26 0',
};
const LINE = { fill: 'none', strokeLinecap: 'round' } as const;

function OpenEye({ x, pupilX }: { x: number; pupilX: number }): ReactElement {
  return (
    <>
      <Ellipse cx={x} cy={98} rx={16} ry={17} fill={COLORS.eye} />
      <Ellipse cx={pupilX} cy={98} rx={11.5} ry={13.5} fill={COLORS.pupil} />
      <Circle cx={pupilX + 4} cy={92} r={4.5} fill={COLORS.white} />
      <Circle
        cx={pupilX - 4}
        cy={104}
        r={2}
        fill={COLORS.white}
        opacity={0.8}
      />
    </>
  );
}

function Eyes({ shape }: { shape: EyeShape }): ReactElement {
  if (shape !== 'open') {
    return (
      <Path
        d={EYE_PATHS[shape]}
        stroke={COLORS.eye}
        strokeWidth={5.2}
        {...LINE}
      />
    );
  }
  return (
    <>
      <OpenEye x={91} pupilX={93} />
      <OpenEye x={149} pupilX={147} />
    </>
  );
}

/** Covers the open eyes of `pose` for a blink. */
export function MascotEyelids({ pose }: { pose: MascotPose }): ReactElement {
  return (
    <G transform={getHeadTransform(pose)}>
      <Ellipse cx={91} cy={98} rx={17.5} ry={18.5} fill={COLORS.fur} />
      <Ellipse cx={149} cy={98} rx={17.5} ry={18.5} fill={COLORS.fur} />
      <Eyes shape="closed" />
    </G>
  );
}

export function MascotHead({ pose }: { pose: MascotPose }): ReactElement {
  const { eyes } = POSES[pose];
  return (
    <G transform={getHeadTransform(pose)}>
      <Path
        d="M56 82C49 60 50 36 56 22q3-6 9-3c14 6 28 17 38 30zM184 82c7-22 6-46 0-60q-3-6-9-3c-14 6-28 17-38 30z"
        fill={COLORS.fur}
      />
      <Path
        d="M64 62c-3-10-2-21 1-29c8 4 15 9 21 16zM176 62c3-10 2-21-1-29c-8 4-15 9-21 16z"
        fill={COLORS.ear}
      />
      <Path
        d="M120 42c42 0 72 26 74 61c1 30-32 45-74 45s-75-15-74-45c2-35 32-61 74-61z"
        fill={COLORS.fur}
      />
      <Path
        d="M110 53v11M120 51v15M130 53v11"
        stroke={COLORS.furHighlight}
        strokeWidth={4}
        {...LINE}
      />
      <Eyes shape={eyes} />
      <Ellipse
        cx={72}
        cy={121}
        rx={10}
        ry={6}
        fill={COLORS.cheek}
        opacity={0.45}
      />
      <Ellipse
        cx={168}
        cy={121}
        rx={10}
        ry={6}
        fill={COLORS.cheek}
        opacity={0.45}
      />
      <Path
        d="M115 111h10q2.5 1 1 3l-4.5 4.5q-1.5 1.2-3 0l-4.5-4.5q-1.5-2 1-3z"
        fill={COLORS.ear}
      />
      {eyes === 'smiling' && (
        <Path d="M111 123q9 17 18 0q-5 2-9-3q-4 5-9 3z" fill={COLORS.cheek} />
      )}
      <Path
        d="M108 120q6 7 12-1q6 8 12 1"
        stroke={COLORS.mouth}
        strokeWidth={2.2}
        {...LINE}
      />
      <Path
        d="M56 108l-24-4M56 116l-23 4M184 108l24-4M184 116l23 4"
        stroke={COLORS.whisker}
        strokeWidth={2}
        {...LINE}
      />
    </G>
  );
}
