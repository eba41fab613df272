import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharer } from '../createDeviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const fileSharer = createDeviceFileSharer();
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => fileSharer.deleteCachedFiles());

it('shares the JSON as a cached file with its name and type', async () => {
  await fileSharer.shareJson('export.json', '{"name":"あおい"}');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/cache\/exports\/export\.json$/),
    { mimeType: 'application/json', UTI: 'public.json' }
  );
  expect(await getSharedFile().text()).toBe('{"name":"あおい"}');
});

it('overwrites an earlier file of the same name', async () => {
  await fileSharer.shareJson('export.json', '[1,2,3]');
  await fileSharer.shareJson('export.json', '[]');

  expect(await getSharedFile().text()).toBe('[]');
});

it('rejects when the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Sharing in progress'));

  await expect(fileSharer.shareJson('export.json', '[]')).rejects.toThrow(
    'Sharing in progress'
  );
});

it('deletes the cached files', async () => {
  await fileSharer.shareJson('export.json', '[]');

  await fileSharer.deleteCachedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('resolves deleteCachedFiles when nothing was exported', async () => {
  await expect(fileSharer.deleteCachedFiles()).resolves.toBeUndefined();
});

it('shares an image as PNG', async () => {
  await fileSharer.shareImage('file:///cache/card.png');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
