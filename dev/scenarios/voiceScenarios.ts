import type { Scenario } from './Scenario';

export const VOICE_SCENARIOS: Record<string, Scenario> = {};
