import { createMemoryBackend } from '@/dev/fakes/FakeStorage';
import { createUsualTables } from '@/dev/scenarios/sampleData';
import { createServicesAt, launchStore } from '@/test/createTestStore';

/** Data that differs from the version 1 fixtures in every table. */
export const OLD_TABLES = {
  ...createUsualTables('2027-01-10'),
  contacts: [{ id: 1, name: 'Mei', phone: '08000000009' }],
  periods: [{ id: 7, startDate: '2026-12-20' }],
  voices: [
    {
      slot: 1,
      label: 'Papa',
      filePath: 'old.m4a',
      durationMs: 3000,
      createdAt: '2026-12-01T03:00:00.000Z',
    },
  ],
  settings: { themeMode: 'light' },
};
export const OLD_VOICE_FILES = { 'old.m4a': 'b2xk' };

/** Launches a store. `values` is the backing map of its storage and voice files. */
export async function launchDevice(tables = {}, voiceFiles = {}) {
  const values = new Map();
  const services = createServicesAt(undefined, createMemoryBackend(values));
  services.voiceFileStore.setFiles(voiceFiles);
  return { values, services, store: await launchStore(services, tables) };
}

export function launchOldDevice() {
  return launchDevice(OLD_TABLES, OLD_VOICE_FILES);
}

/** Launches a new store on a copy of `values`, as after a process kill. */
export async function relaunchDevice(values, configureServices = () => {}) {
  const copy = new Map(values);
  const services = createServicesAt(undefined, createMemoryBackend(copy));
  configureServices(services);
  return { values: copy, services, store: await launchStore(services) };
}

/** Returns the tables, with each clip's audio in place of its file name. */
export function getUserData({ services, store }) {
  const { tables } = store.getState();
  const files = services.voiceFileStore.getFiles();
  const voices = tables.voices.map(({ filePath, ...clip }) => ({
    ...clip,
    audioBase64: files[filePath],
  }));
  return { ...tables, voices };
}

export function pickContent({ services, store }, content) {
  services.filePicker.setFileContent(content);
  return store.getState().pickImportFile();
}

export async function importContent(device, content) {
  const { file } = await pickContent(device, content);
  return device.store.getState().importData(file);
}

export async function exportContent({ services, store }) {
  await store.getState().exportData();
  return services.fileSharer.calls.at(-1).content;
}
