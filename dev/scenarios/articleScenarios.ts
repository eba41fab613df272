import type { Scenario } from './Scenario';

export const ARTICLE_SCENARIOS: Record<string, Scenario> = {};
