// SVG fragments on the mascot's 240-unit grid; see components/mascot/.
import { MASCOT_COLORS as COLORS } from '@/constants/colors';

const HEAD_TRANSFORM = 'rotate(-3 120 130)';
const EAR_PATH =
  'M56 82C49 60 50 36 56 22q3-6 9-3c14 6 28 17 38 30zM184 82c7-22 6-46 0-60q-3-6-9-3c-14 6-28 17-38 30z';
const INNER_EAR_PATH =
  'M64 62c-3-10-2-21 1-29c8 4 15 9 21 16zM176 62c3-10 2-21-1-29c-8 4-15 9-21 16z';
const HEAD_PATH =
  'M120 42c42 0 72 26 74 61c1 30-32 45-74 45s-75-15-74-45c2-35 32-61 74-61z';
const NOSE_PATH =
  'M115 111h10q2.5 1 1 3l-4.5 4.5q-1.5 1.2-3 0l-4.5-4.5q-1.5-2 1-3z';
const MOUTH_PATH = 'M108 120q6 7 12-1q6 8 12 1';
const WHISKER_PATH = 'M56 108l-24-4M56 116l-23 4M184 108l24-4M184 116l23 4';
const EYES = [
  { x: 91, pupilX: 93 },
  { x: 149, pupilX: 147 },
];

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawEyes(iris: string, pupil: string, highlight: string): string {
  return EYES.map(
    ({ x, pupilX }) => `
      <ellipse cx="${x}" cy="98" rx="16" ry="17" fill="${iris}"/>
      <ellipse cx="${pupilX}" cy="98" rx="11.5" ry="13.5" fill="${pupil}"/>
      <circle cx="${pupilX + 4}" cy="92" r="4.5" fill="${highlight}"/>
      <circle cx="${pupilX - 4}" cy="104" r="2" fill="${highlight}" opacity=".8"/>`
  ).join('');
}

const FACE = `
  <g transform="${HEAD_TRANSFORM}">
    <path d="${EAR_PATH}" fill="${COLORS.fur}"/>
    <path d="${INNER_EAR_PATH}" fill="${COLORS.ear}"/>
    <path d="${HEAD_PATH}" fill="${COLORS.fur}"/>
    ${drawLine('M110 53v11M120 51v15M130 53v11', COLORS.furHighlight, 4)}
    ${drawEyes(COLORS.eye, COLORS.pupil, COLORS.white)}
    <g fill="${COLORS.cheek}" opacity=".45">
      <ellipse cx="72" cy="121" rx="10" ry="6"/>
      <ellipse cx="168" cy="121" rx="10" ry="6"/>
    </g>
    <path d="${NOSE_PATH}" fill="${COLORS.ear}"/>
    ${drawLine(MOUTH_PATH, COLORS.mouth, 2.2)}
    ${drawLine(WHISKER_PATH, COLORS.whisker, 2)}
  </g>`;

const SHOULDERS = `
  <path d="M88 132c-17 20-25 48-22 70v20h108v-20c3-22-5-50-22-70z" fill="${COLORS.fur}"/>
  <path d="M79 138q41 18 82 0l3 10q-16 22-40 35q-4 2-8 0q-24-13-40-35z" fill="${COLORS.scarf}"/>
  <path d="M79 138q41 18 82 0l3 10q-44 19-88 0z" fill="${COLORS.scarfFold}"/>
  <g fill="${COLORS.white}">
    <circle cx="120" cy="170" r="3"/>
    <circle cx="106" cy="164" r="2"/>
    <circle cx="134" cy="164" r="2"/>
  </g>`;

export interface Artwork {
  markup: string;
  /** The centre and diameter of the circle that encloses `markup`. */
  centerX: number;
  centerY: number;
  diameter: number;
}

const DISC = 'cx="120" cy="94" r="108"';

/** Yoru in front of a full moon. */
export const PORTRAIT: Artwork = {
  centerX: 120,
  centerY: 94,
  diameter: 216,
  markup: `
    <clipPath id="disc"><circle ${DISC}/></clipPath>
    <circle ${DISC} fill="${COLORS.moon}"/>
    <g clip-path="url(#disc)">${SHOULDERS}${FACE}</g>`,
};

/** The face in white on transparency; Android tints it and uses only its alpha. */
export const SILHOUETTE: Artwork = {
  centerX: 118,
  centerY: 84,
  diameter: 188,
  markup: `
    <mask id="face" maskUnits="userSpaceOnUse" x="0" y="0" width="240" height="240">
      <g transform="${HEAD_TRANSFORM}">
        <path d="${EAR_PATH}" fill="white"/>
        <path d="${HEAD_PATH}" fill="white"/>
        <path d="${INNER_EAR_PATH}" fill="black"/>
        ${drawEyes('black', 'black', 'white')}
        <path d="${NOSE_PATH}" fill="black"/>
        ${drawLine(MOUTH_PATH, 'black', 3.6)}
        ${drawLine(WHISKER_PATH, 'white', 3.6)}
      </g>
    </mask>
    <rect width="240" height="240" fill="white" mask="url(#face)"/>`,
};
