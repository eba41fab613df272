import {
  getUserData,
  importContent,
  launchDevice,
  launchOldDevice,
  relaunchDevice,
} from '@/test/backup/backupHelpers';
import { injectFault } from '@/test/backup/injectFault';
import exportFixture from '@/test/fixtures/export-v1.json';

const { version, exportedAt, ...IMPORTED_DATA } = exportFixture;
const CORRUPT_KEY = 'sonaneko:contacts:corrupt';

const OPERATIONS = {
  import: {
    run: device => importContent(device, JSON.stringify(exportFixture)),
    getExpectedData: async () => IMPORTED_DATA,
  },
  deletion: {
    run: device => device.store.getState().deleteProfile(),
    getExpectedData: async () => getUserData(await launchDevice()),
  },
};

describe.each(Object.keys(OPERATIONS))('%s', operationName => {
  const { run, getExpectedData } = OPERATIONS[operationName];

  /** Runs the operation once per fault index, until no fault is triggered. */
  async function runWithEachFault(mode) {
    const outcomes = [];
    for (let faultIndex = 0; ; faultIndex += 1) {
      const device = await launchOldDevice();
      device.values.set(CORRUPT_KEY, 'private');
      const oldData = getUserData(device);
      const fault = injectFault(device.services, faultIndex, mode);
      const isReplaced = await run(device);
      if (!fault.isTriggered) break;
      const expectedData = isReplaced ? await getExpectedData() : oldData;
      outcomes.push({ device, isReplaced, expectedData });
    }
    expect(new Set(outcomes.map(outcome => outcome.isReplaced)).size).toBe(2);
    return outcomes;
  }

  describe.each(['kill', 'reject', 'rejectAfterEffect'])('fault %s', mode => {
    let outcomes;
    beforeAll(async () => {
      outcomes = await runWithEachFault(mode);
    });

    it('holds all the old or all the new data in memory, as reported', async () => {
      for (const { device, expectedData } of outcomes)
        expect(getUserData(device)).toEqual(expectedData);
    });

    it('holds the same data after a relaunch', async () => {
      for (const { device, expectedData } of outcomes) {
        const relaunched = await relaunchDevice(device.values);

        expect(getUserData(relaunched)).toEqual(expectedData);
        expect(relaunched.values.has('sonaneko:journal')).toBe(false);
      }
    });

    it('keeps a corrupt copy only with the old data', async () => {
      for (const { device, isReplaced } of outcomes) {
        const { values } = await relaunchDevice(device.values);

        expect(values.has(CORRUPT_KEY)).toBe(!isReplaced);
      }
    });

    it('leaves no orphaned audio after the next cleanup', async () => {
      for (const { device, expectedData } of outcomes) {
        const { services, store } = await relaunchDevice(device.values);
        await store.getState().deleteOrphanedVoiceFiles();

        expect(Object.values(services.voiceFileStore.getFiles())).toEqual(
          expectedData.voices.map(voice => voice.audioBase64)
        );
      }
    });
  });

  it.each(['reject', 'rejectAfterEffect'])(
    'does not revert a change made after fault %s',
    async mode => {
      for (const { device, expectedData } of await runWithEachFault(mode)) {
        await device.store.getState().updateSettings({ language: 'ja' });
        await device.store.getState().flushWrites();

        expect(getUserData(await relaunchDevice(device.values))).toEqual({
          ...expectedData,
          settings: { ...expectedData.settings, language: 'ja' },
        });
      }
    }
  );

  it('survives a second kill at each operation of the replay', async () => {
    for (const { device, expectedData } of await runWithEachFault('kill')) {
      if (!device.values.has('sonaneko:journal')) continue;
      let fault = { isTriggered: true };
      for (let faultIndex = 0; fault.isTriggered; faultIndex += 1) {
        const { values } = await relaunchDevice(device.values, services => {
          fault = injectFault(services, faultIndex, 'kill');
        });

        expect(getUserData(await relaunchDevice(values))).toEqual(expectedData);
      }
    }
  });
});

it('keeps the pending journal when a second import fails to commit', async () => {
  const device = await launchOldDevice();
  // The commit, its rewrite and two tables succeed.
  device.services.storage.remainingWriteCount = 4;
  await OPERATIONS.import.run(device);
  device.services.storage.remainingWriteCount = Infinity;
  injectFault(device.services, 0, 'reject');

  const replacement = device.store
    .getState()
    .replaceTables(device.store.getState().tables);

  await expect(replacement).rejects.toThrow('Injected fault');
  expect(getUserData(await relaunchDevice(device.values))).toEqual(
    IMPORTED_DATA
  );
});
