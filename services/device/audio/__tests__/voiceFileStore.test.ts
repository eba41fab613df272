import { files, mkdir, writeFile } from './mockFileSystem';
import { setUpAudioServices } from './setUpAudioServices';

let fileStore;
beforeEach(() => {
  fileStore = setUpAudioServices().voiceFileStore;
});

it('lists nothing before the directory exists', async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
});

it('writes each clip under a new .m4a name', async () => {
  const firstName = await fileStore.writeBase64('QUJD');
  const secondName = await fileStore.writeBase64('REVG');

  expect(firstName).toMatch(/^[\w-]+\.m4a$/);
  expect(await fileStore.listFileNames()).toEqual([firstName, secondName]);
  expect(await fileStore.readBase64(firstName)).toBe('QUJD');
});

it('excludes the directory from the iOS backup', async () => {
  await fileStore.writeBase64('QUJD');

  expect(mkdir).toHaveBeenLastCalledWith('/container-1/Documents/voices', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('deletes the partial file of a failed write', async () => {
  writeFile.mockImplementationOnce(async path => {
    files.set(path, 'QU');
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeBase64('QUJD')).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});

it('resolves when the file to delete does not exist', async () => {
  await expect(fileStore.deleteFile('absent.m4a')).resolves.toBeUndefined();
});
