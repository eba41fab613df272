import type { Appearance } from '@/constants/appearance';

export const REVIEW_STEPS = [
  { key: 'expiry', icon: 'calendar-clock', tone: 'accent' },
  { key: 'batteries', icon: 'battery-charging-high', tone: 'green' },
  { key: 'season', icon: 'tshirt-crew', tone: 'indigo' },
  { key: 'household', icon: 'home-heart', tone: 'rose' },
  { key: 'contacts', icon: 'account-multiple', tone: 'teal' },
  { key: 'backup', icon: 'export-variant', tone: 'violet' },
] as const satisfies readonly (Appearance & { key: string })[];

export type StepKey = (typeof REVIEW_STEPS)[number]['key'];
