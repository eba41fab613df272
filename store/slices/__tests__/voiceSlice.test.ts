import {
  createServicesAt,
  launchStore,
  readStoredTable,
} from '@/test/createTestStore';

const VOICE = {
  slot: 2,
  label: 'Dad',
  filePath: 'old.m4a',
  durationMs: 4000,
  createdAt: '2027-01-01T00:00:00.000Z',
};
const TAKE = { fileName: 'new.m4a', durationMs: 6000 };

let services;
beforeEach(() => {
  services = createServicesAt();
  services.voiceFileStore.setFiles({ 'old.m4a': 'QUJD', 'new.m4a': 'REVG' });
});

const launchSlice = async (voices = [VOICE]) =>
  (await launchStore(services, { voices })).getState();
const listFileNames = () => services.voiceFileStore.listFileNames();

describe('saveVoice', () => {
  it('stores the rows in slot order with a trimmed label', async () => {
    const slice = await launchSlice();

    await slice.saveVoice(1, '　ママ ', TAKE);
    await slice.flushWrites();

    expect(readStoredTable(services, 'voices')).toMatchObject([
      { slot: 1, label: 'ママ', filePath: 'new.m4a', durationMs: 6000 },
      VOICE,
    ]);
  });

  it('clamps the duration to 10,000 ms', async () => {
    const slice = await launchSlice();

    await slice.saveVoice(2, 'Dad', { ...TAKE, durationMs: 10_043.5 });

    expect(readStoredTable(services, 'voices')[0].durationMs).toBe(10_000);
  });

  it('deletes the replaced file', async () => {
    await (await launchSlice()).saveVoice(2, 'Dad', TAKE);

    expect(await listFileNames()).toEqual(['new.m4a']);
  });

  it('keeps the replaced file while the write fails', async () => {
    const slice = await launchSlice();
    services.storage.remainingWriteCount = 0;

    await slice.saveVoice(2, 'Dad', TAKE);
    await slice.deleteOrphanedVoiceFiles();

    expect(readStoredTable(services, 'voices')).toEqual([VOICE]);
    expect(await listFileNames()).toEqual(['old.m4a', 'new.m4a']);
  });
});

it('keeps the file of a renamed voice', async () => {
  await (await launchSlice()).renameVoice(2, 'Papa');

  expect(readStoredTable(services, 'voices')[0].label).toBe('Papa');
  expect(await listFileNames()).toContain('old.m4a');
});

it('does not discard a take whose save is in progress', async () => {
  const slice = await launchSlice();

  void slice.saveVoice(1, 'Mum', TAKE);
  await slice.discardTake(TAKE);

  expect(await listFileNames()).toContain('new.m4a');
});

describe('deleteOrphanedVoiceFiles', () => {
  it('deletes only the files that no row names', async () => {
    await (await launchSlice()).deleteOrphanedVoiceFiles();

    expect(await listFileNames()).toEqual(['old.m4a']);
  });

  it('does nothing while the table is unreadable', async () => {
    services.storage.unreadableKeys.add('sonaneko:voices');

    await (await launchSlice()).deleteOrphanedVoiceFiles();

    expect(await listFileNames()).toHaveLength(2);
  });

  it('does nothing while a corrupt copy exists', async () => {
    const slice = await launchSlice([{ ...VOICE, slot: 9 }]);

    await slice.deleteOrphanedVoiceFiles();

    expect(await listFileNames()).toHaveLength(2);
  });

  it('logs a failure and resolves', async () => {
    const slice = await launchSlice();
    services.voiceFileStore.listFileNames = () => Promise.reject(new Error());

    await slice.deleteOrphanedVoiceFiles();

    expect(services.logger.messages).toEqual([
      'Deleting the orphaned voice files failed',
    ]);
  });
});
