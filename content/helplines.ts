export const POLICE_NUMBER = '110';
export const FIRE_AND_AMBULANCE_NUMBER = '119';
export const MESSAGE_DIAL_NUMBER = '171';

export const HELPLINES = {
  oneStopCentre: { phone: '#8891', hours: 'byCentre', cost: 'mostlyFree' },
  policeSexualCrime: { phone: '#8103', hours: 'always', cost: 'mostlyFree' },
  yorisoi: { phone: '0120-279-338', hours: 'always', cost: 'free' },
  dvPlus: { phone: '0120-279-889', hours: 'always', cost: 'free' },
  dvNavi: { phone: '#8008', hours: 'byCentre', cost: 'charged' },
  mentalHealth: { phone: '0570-064-556', hours: 'byArea', cost: 'charged' },
  inochi: { phone: '0120-783-556', hours: 'evenings', cost: 'free' },
  coastGuard: { phone: '118', hours: 'always', cost: 'free' },
  ambulanceAdvice: { phone: '#7119', hours: 'byArea', cost: 'charged' },
  childIllness: { phone: '#8000', hours: 'nights', cost: 'charged' },
  policeAdvice: { phone: '#9110', hours: 'weekdays', cost: 'charged' },
} as const;

export type HelplineId = keyof typeof HELPLINES;

/** Each topic has a number without `#`, which some phones refuse to dial. */
export const HELPLINE_TOPICS = {
  sexualViolence: ['oneStopCentre', 'policeSexualCrime', 'yorisoi'],
  domesticViolence: ['dvPlus', 'dvNavi'],
  mentalHealth: ['yorisoi', 'mentalHealth', 'inochi'],
  other: ['ambulanceAdvice', 'childIllness', 'policeAdvice', 'coastGuard'],
} satisfies Record<string, HelplineId[]>;

export type HelplineTopic = keyof typeof HELPLINE_TOPICS;
