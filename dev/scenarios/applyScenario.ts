import { toLocalDate } from '@/domain/dates';

import type { FakeServices } from '../fakes/createFakeServices';
import { ARTICLE_SCENARIOS } from './articleScenarios';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { BAG_SCENARIOS } from './bagScenarios';
import { EMERGENCY_SCENARIOS } from './emergencyScenarios';
import { RECORD_SCENARIOS } from './recordScenarios';
import type { Scenario } from './Scenario';
import { seedTables } from './seedTables';
import { VOICE_SCENARIOS } from './voiceScenarios';

const SCENARIOS: Record<string, Scenario> = {
  ...ARTICLE_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...BAG_SCENARIOS,
  ...EMERGENCY_SCENARIOS,
  ...RECORD_SCENARIOS,
  ...VOICE_SCENARIOS,
};

/** Replaces the stored data with the comma-separated scenarios in `names`, in order. */
export function applyScenario(names: string, services: FakeServices): void {
  const scenarios = names.split(',').map(name => {
    const scenario = SCENARIOS[name];
    if (scenario) return scenario;
    throw new Error(
      `Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIOS).join(', ')}`
    );
  });
  const today = toLocalDate(services.clock.getNow());
  services.storage.backend.clear();
  for (const scenario of scenarios)
    seedTables(services.storage.backend, scenario(services, today));
}
