import type { Scenario } from './Scenario';

export const RECORD_SCENARIOS: Record<string, Scenario> = {};
