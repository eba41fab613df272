import type { Scenario } from './Scenario';

export const EMERGENCY_SCENARIOS: Record<string, Scenario> = {};
