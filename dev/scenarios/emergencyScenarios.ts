import type { Contact } from '@/domain/tables';
import { getTableKey } from '@/store/persistence/storageKeys';

import type { FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_POSITION } from '../fakes/emergency/FakeLocationProvider';
import { createUsualTables } from './sampleData';
import type { Scenario } from './Scenario';

const CONTACT_NAMES = [
  'Mum',
  'Haruto',
  'おばあちゃん',
  'Wilhelmina Watanabe-Richardson',
  'Dad',
  'Sakura',
  'Ren',
  'Yui',
  'Mr Tanaka next door',
  'Nursery',
];

/** Returns at most 10 contacts with placeholder numbers. */
export function createContacts(contactCount: number): Contact[] {
  return CONTACT_NAMES.slice(0, contactCount).map((name, index) => ({
    id: index + 1,
    name,
    phone: `0900000${String(index + 1).padStart(4, '0')}`,
  }));
}

/** Returns a scenario with three contacts, on services changed by `configureServices`. */
function createScenario(
  configureServices: (services: FakeServices) => void
): Scenario {
  return (services, today) => {
    configureServices(services);
    return { ...createUsualTables(today), contacts: createContacts(3) };
  };
}

export const EMERGENCY_SCENARIOS: Record<string, Scenario> = {
  contacts: createScenario(() => undefined),
  'contacts-full': (_, today) => ({
    ...createUsualTables(today),
    contacts: createContacts(10),
  }),
  'contacts-read-error': createScenario(({ storage }) =>
    storage.unreadableKeys.add(getTableKey('contacts'))
  ),
  'permissions-undetermined': ({ locationProvider, torch }, today) => {
    locationProvider.permission = 'undetermined';
    torch.permission = 'undetermined';
    return createUsualTables(today);
  },
  'location-denied': createScenario(({ locationProvider }) =>
    locationProvider.setResult('denied')
  ),
  'location-disabled': createScenario(({ locationProvider }) => {
    locationProvider.permission = 'disabled';
  }),
  'location-pending': createScenario(({ locationProvider }) =>
    locationProvider.setResult('pending')
  ),
  'location-stale': createScenario(({ locationProvider }) =>
    locationProvider.setResult({ ...SAMPLE_POSITION, ageMs: 15 * 60_000 })
  ),
  'sms-unavailable': createScenario(({ smsComposer }) => {
    smsComposer.isAvailable = false;
  }),
  'sms-error': createScenario(({ smsComposer }) => {
    smsComposer.isFailing = true;
  }),
  'dialer-error': createScenario(({ dialer }) => {
    dialer.isFailing = true;
  }),
  'camera-denied': createScenario(({ torch }) => {
    torch.permission = 'denied';
  }),
  'alarm-volume-fixed': createScenario(({ alarm }) => {
    alarm.canRaiseVolume = false;
  }),
};
