import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createDeviceFilePicker } from '../createDeviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const logger = { logError: jest.fn() };
const filePicker = createDeviceFilePicker(logger);

function stubPickedCopy() {
  const copy = new File(Paths.cache, 'copy.bin');
  copy.create({ overwrite: true });
  copy.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, size: 0 }],
  });
  return copy;
}

it('offers every file type and resolves to null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: true,
  });
});

it("returns the copy's bytes and size, not the provider's size", async () => {
  stubPickedCopy();

  const pickedFile = await filePicker.pickFile();

  expect(pickedFile.byteCount).toBe(3);
  expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
});

it('deletes the copy', async () => {
  const copy = stubPickedCopy();

  (await filePicker.pickFile()).deleteCopy();

  expect(copy.exists).toBe(false);
});

it('logs a failed deletion instead of throwing', async () => {
  const copy = stubPickedCopy();
  const pickedFile = await filePicker.pickFile();
  copy.delete();

  pickedFile.deleteCopy();

  expect(logger.logError).toHaveBeenCalledTimes(1);
});
