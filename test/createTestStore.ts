import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { seedTables } from '@/dev/scenarios/seedTables';
import { createAppStore } from '@/store/createAppStore';
import { getTableKey } from '@/store/persistence/storageKeys';

/** Returns fake services whose clock is fixed at the local time `now`. */
export function createServicesAt(
  now = '2027-01-10T10:00',
  backend = undefined
) {
  const services = createFakeServices(backend);
  setClock(services, now);
  return services;
}

export function setClock(services, now) {
  services.clock.getNow = () => new Date(now);
}

/** Returns a hydrated store, after storing `tables` in `services`. */
export async function launchStore(services, tables = {}) {
  seedTables(services.storage.backend, tables);
  const store = createAppStore(services);
  await store.getState().refreshTables();
  return store;
}

export function readStoredTable(services, name) {
  return JSON.parse(services.storage.backend.getItem(getTableKey(name)));
}
