import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createMemoryBackend } from '@/dev/fakes/FakeStorage';

import { OLD_TABLES, OLD_VOICE_FILES } from './backup/backupHelpers';
import { openTab, renderApp } from './renderApp';

/** Opens More with notifications allowed. `values` backs the storage and the voice files. */
export async function openMore(voiceFiles = OLD_VOICE_FILES) {
  const values = new Map();
  const services = createFakeServices(createMemoryBackend(values));
  services.voiceFileStore.setFiles(voiceFiles);
  await services.notifier.requestPermission();
  await renderApp(OLD_TABLES, services);
  await openTab('More');
  return { services, values };
}
