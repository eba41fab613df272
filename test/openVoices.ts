import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { applyScenario } from '@/dev/scenarios/applyScenario';

import { readStoredTable } from './createTestStore';
import { advanceTime, pressButton, renderApp } from './renderApp';

/** Launches the app in `scenario` and opens Family voices. */
export async function openVoices(scenario) {
  const services = createFakeServices();
  applyScenario(scenario, services);
  await renderApp({}, services);
  await pressButton(/Rest with Yoru/);
  await pressButton('Family voices');
  return services;
}

export async function recordTake(durationMs = 2000) {
  await pressButton('Start recording');
  await advanceTime(durationMs);
  await pressButton('Finish now');
}

export async function openRerecording(label) {
  await pressButton('Edit');
  await pressButton(`Record again: ${label}`);
}

export const readVoices = services => readStoredTable(services, 'voices');
export const listFileNames = ({ voiceFileStore }) =>
  Object.keys(voiceFileStore.getFiles());
