import type { LocalDate } from '@/domain/dates';
import type { Tables } from '@/domain/tables';

import type { FakeServices } from '../fakes/createFakeServices';

/** Configures `services`, and returns the tables to store before launch. */
export type Scenario = (
  services: FakeServices,
  today: LocalDate
) => Partial<Tables>;
