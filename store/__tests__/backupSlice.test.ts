import {
  OLD_TABLES,
  OLD_VOICE_FILES,
  exportContent,
  getUserData,
  importContent,
  launchDevice,
  launchOldDevice,
  pickContent,
  relaunchDevice,
} from '@/test/backup/backupHelpers';
import exportFixture from '@/test/fixtures/export-v1.json';
import storageFixture from '@/test/fixtures/storage-v1.json';

const FIXTURE_JSON = JSON.stringify(exportFixture);
const { version, exportedAt, ...FIXTURE_DATA } = exportFixture;

function launchStorageFixture(configureServices = () => {}) {
  return relaunchDevice(Object.entries(storageFixture.keys), services => {
    services.voiceFileStore.setFiles(storageFixture.voiceFiles);
    configureServices(services);
  });
}

describe('version 1 fixtures', () => {
  it('opens the storage snapshot without loss', async () => {
    const device = await launchStorageFixture();

    expect(getUserData(device)).toEqual(FIXTURE_DATA);
    expect(device.store.getState().hasCorruptData).toBe(false);
  });

  it('imports the export file without loss', async () => {
    const device = await launchOldDevice();

    await importContent(device, FIXTURE_JSON);

    expect(getUserData(device)).toEqual(FIXTURE_DATA);
  });
});

describe('exportData', () => {
  it('shares every table and the audio in one dated file', async () => {
    const device = await launchStorageFixture();

    const content = await exportContent(device);

    expect(JSON.parse(content)).toEqual({
      ...exportFixture,
      exportedAt: device.services.clock.getNow().toISOString(),
    });
    expect(device.services.fileSharer.calls[0].fileName).toBe(
      'sonaneko-2027-01-10.json'
    );
  });

  it.each([
    ['missing', {}],
    ['empty', { 'old.m4a': '' }],
  ])('omits and names a clip whose file is %s', async (_, voiceFiles) => {
    const { services, store } = await launchDevice(OLD_TABLES, voiceFiles);

    const result = await store.getState().exportData();

    expect(result).toEqual({ omittedVoiceLabels: ['Papa'] });
    expect(JSON.parse(services.fileSharer.calls[0].content).voices).toEqual([]);
  });

  it('is refused while a table is unreadable', async () => {
    const { services, store } = await launchStorageFixture(({ storage }) =>
      storage.unreadableKeys.add('sonaneko:periods')
    );

    expect(await store.getState().exportData()).toEqual({
      error: 'unreadable',
    });
    expect(services.fileSharer.calls).toEqual([]);
  });

  it('retries a failed read first', async () => {
    const device = await launchStorageFixture(({ storage }) =>
      storage.unreadableKeys.add('sonaneko:periods')
    );
    device.services.storage.unreadableKeys.clear();

    const { periods } = JSON.parse(await exportContent(device));

    expect(periods).toEqual(exportFixture.periods);
  });
});

describe('pickImportFile', () => {
  it('resolves to null after a cancellation', async () => {
    const { store } = await launchOldDevice();

    expect(await store.getState().pickImportFile()).toBeNull();
  });

  it('refuses a file over 20 MB before reading it', async () => {
    const device = await launchOldDevice();

    const result = await pickContent(device, new Uint8Array(20 * 2 ** 20 + 1));

    expect(result).toEqual({ error: 'tooLarge' });
    expect(device.services.filePicker).toMatchObject({
      readCount: 0,
      cachedCopyCount: 0,
    });
  });

  it('reports a read failure and deletes the copy', async () => {
    const { services, store } = await launchOldDevice();
    services.filePicker.chooseFile = async () => ({
      byteCount: 1,
      readBytes: () => Promise.reject(new Error('Simulated read failure')),
    });

    expect(await store.getState().pickImportFile()).toEqual({
      error: 'unreadable',
    });
    expect(services.filePicker.cachedCopyCount).toBe(0);
  });
});

describe('importData', () => {
  it('resets the tables and clip fields that the file omits', async () => {
    const device = await launchOldDevice();
    const { customItems, dailySuggestion, settings, ...file } = exportFixture;
    const voice = { slot: 2, label: 'Mama', audioBase64: 'bmV3' };

    await importContent(device, JSON.stringify({ ...file, voices: [voice] }));

    const data = getUserData(device);
    expect(data.settings).toEqual({});
    expect(data.voices).toEqual([
      { ...voice, durationMs: 0, createdAt: exportedAt },
    ]);
  });

  it('deletes the old audio and the cached exports', async () => {
    const device = await launchOldDevice();
    await exportContent(device);

    await importContent(device, FIXTURE_JSON);

    expect(Object.values(device.services.voiceFileStore.getFiles())).toEqual(
      exportFixture.voices.map(voice => voice.audioBase64)
    );
    expect(device.services.fileSharer.cachedFileNames).toEqual([]);
  });

  it('removes delivered notifications from the tray', async () => {
    const device = await launchOldDevice();
    device.services.notifier.deliveredIds = ['daily:2027-01-09'];

    await importContent(device, FIXTURE_JSON);

    expect(device.services.notifier.deliveredIds).toEqual([]);
  });

  it('deletes the new audio when the commit fails', async () => {
    const device = await launchOldDevice();
    device.services.storage.remainingWriteCount = 0;

    expect(await importContent(device, FIXTURE_JSON)).toBe(false);
    expect(device.services.voiceFileStore.getFiles()).toEqual(OLD_VOICE_FILES);
  });

  it('replaces an unreadable table', async () => {
    const device = await relaunchDevice(
      (await launchOldDevice()).values,
      ({ storage }) => storage.unreadableKeys.add('sonaneko:contacts')
    );

    await importContent(device, FIXTURE_JSON);

    expect(getUserData(await relaunchDevice(device.values))).toEqual(
      FIXTURE_DATA
    );
  });
});

it('resolves deleteCachedExports after a file system failure', async () => {
  const { services, store } = await launchDevice();
  services.fileSharer.deleteCachedFiles = () =>
    Promise.reject(new Error('Simulated deletion failure'));

  await store.getState().deleteCachedExports();

  expect(services.logger.messages).toEqual([
    'FileSharer.deleteCachedFiles failed',
  ]);
});
