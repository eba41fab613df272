export type EyeShape = 'open' | 'smiling' | 'closed';

interface Pose {
  eyes: EyeShape;
  headAngle: number;
}

export const POSES = {
  idle: { eyes: 'open', headAngle: -3 },
  happy: { eyes: 'smiling', headAngle: 5 },
  calm: { eyes: 'closed', headAngle: -7 },
  reading: { eyes: 'open', headAngle: 3 },
  carrying: { eyes: 'smiling', headAngle: -4 },
  puzzled: { eyes: 'open', headAngle: -12 },
} satisfies Record<string, Pose>;

export type MascotPose = keyof typeof POSES;

/** Every layer is drawn on this grid. */
export const VIEW_BOX = '0 0 240 240';

export function getHeadTransform(pose: MascotPose): string {
  return `rotate(${POSES[pose].headAngle} 120 130)`;
}
