import * as fc from 'fast-check';

import { arbitraryData } from '@/test/backup/arbitraryData';
import {
  exportContent,
  getUserData,
  importContent,
  launchDevice,
  launchOldDevice,
  pickContent,
  relaunchDevice,
} from '@/test/backup/backupHelpers';
import exportFixture from '@/test/fixtures/export-v1.json';

const MUTATION_COUNT = 10_000;
const IMPORTED_MUTATION_COUNT = 1000;
const FIXTURE_JSON = JSON.stringify(exportFixture);
const FIXTURE_BYTES = new TextEncoder().encode(FIXTURE_JSON);

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceValue([path, value]) {
  const content = JSON.parse(FIXTURE_JSON);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], content);
  parent[path.at(-1)] = value;
  return JSON.stringify(content);
}

function spliceBytes([index, deleteCount, insertedBytes]) {
  const bytes = [...FIXTURE_BYTES];
  bytes.splice(index, deleteCount, ...insertedBytes);
  return Uint8Array.from(bytes);
}

const byteIndex = fc.nat(FIXTURE_BYTES.length - 1);
const boundaryValue = fc.constantFrom(
  ...[undefined, null, '', '1', -1, 0.5, 1e308, [], [null], { toString: 1 }],
  ...['0000-01-01', '1000-01-01', '2999-12-31', '9999-12-31', '2027-02-31'],
  ...['9999-12-31T23:59:59Z', '__proto__', 'x'.repeat(300)]
);
const mutatedFile = fc.oneof(
  byteIndex.map(length => FIXTURE_BYTES.subarray(0, length)),
  fc
    .tuple(byteIndex, fc.nat(3), fc.uint8Array({ maxLength: 3 }))
    .map(spliceBytes),
  fc
    .tuple(
      fc.constantFrom(...listPaths(exportFixture)),
      fc.oneof(boundaryValue, fc.jsonValue({ maxDepth: 1 }))
    )
    .map(replaceValue)
);

it('restores any state exactly from its export', () =>
  fc.assert(
    fc.asyncProperty(arbitraryData, async data => {
      const voiceFiles = {};
      const voices = data.voices.map(({ audioBase64, ...clip }) => {
        const filePath = `${clip.slot}.m4a`;
        voiceFiles[filePath] = audioBase64;
        return { ...clip, filePath };
      });
      const source = await launchDevice({ ...data, voices }, voiceFiles);
      const target = await launchOldDevice();

      await importContent(target, await exportContent(source));

      expect(source.store.getState().hasCorruptData).toBe(false);
      expect(getUserData(await relaunchDevice(target.values))).toEqual(
        getUserData(source)
      );
    }),
    { numRuns: 50 }
  ));

it('neither throws nor writes for 10,000 mutations of a valid file', async () => {
  const device = await launchOldDevice();
  const oldValues = new Map(device.values);
  const oldState = device.store.getState();
  const outcomes = new Set();

  for (const content of fc.sample(mutatedFile, MUTATION_COUNT))
    outcomes.add((await pickContent(device, content)).error ?? 'accepted');

  // An exception in the reader would be reported as `unreadable`.
  expect(outcomes).toEqual(new Set(['accepted', 'damaged', 'newerVersion']));
  expect(device.values).toEqual(oldValues);
  expect(device.store.getState()).toBe(oldState);
});

it('stores an accepted mutation as valid, usable data', async () => {
  const device = await launchOldDevice();
  await device.store.getState().requestNotificationPermission();
  const contents = fc.sample(mutatedFile, IMPORTED_MUTATION_COUNT);

  for (const content of contents) {
    const { file } = await pickContent(device, content);
    if (!file) continue;
    await device.store.getState().importData(file);
    await device.store.getState().syncNotifications();

    expect(getUserData(await relaunchDevice(device.values))).toEqual(
      getUserData(device)
    );
  }
  expect(device.services.logger.messages).toEqual([]);
});
