import { createProfile } from '@/dev/scenarios/sampleData';

import { readStoredTable } from './createTestStore';
import { openTab, renderApp } from './renderApp';

export const ENTRY = { id: 1, startDate: '2027-01-02', endDate: '2027-01-05' };

/** Launches the app with `periods` stored, and opens Records. */
export async function openRecords(
  periods,
  profileFields = {},
  services = undefined
) {
  const result = await renderApp(
    { profile: createProfile(profileFields), periods },
    services
  );
  await openTab('Records');
  return result;
}

export const getStoredPeriods = services =>
  readStoredTable(services, 'periods');
