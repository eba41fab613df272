import type { ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

/** Each differs in outline and in colour, so that neither alone is needed. */
const SLOT_PICTURES = [
  { icon: 'rabbit', tone: 'accent' },
  { icon: 'penguin', tone: 'primary' },
  { icon: 'owl', tone: 'rose' },
  { icon: 'tortoise', tone: 'green' },
  { icon: 'elephant', tone: 'violet' },
] as const satisfies { icon: IconName; tone: ToneName }[];

export function getSlotPicture(slot: number): (typeof SLOT_PICTURES)[number] {
  return SLOT_PICTURES[slot - 1] ?? SLOT_PICTURES[0];
}
