import { TurboModuleRegistry } from 'react-native';

import { deleteRecordedFile, deviceVoiceFileStore } from '../voiceFiles';

jest.mock('@dr.pogodin/react-native-fs', () => {
  throw new Error('react-native-fs was imported without its native module');
});

it.each([
  ['listFileNames', () => deviceVoiceFileStore.listFileNames()],
  ['readBase64', () => deviceVoiceFileStore.readBase64('a.m4a')],
  ['writeBase64', () => deviceVoiceFileStore.writeBase64('AAAA')],
  ['deleteFile', () => deviceVoiceFileStore.deleteFile('a.m4a')],
  ['deleteRecordedFile', () => deleteRecordedFile('file:///cache/a.m4a')],
])('%s rejects without importing the package', async (_, callFunction) => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

  await expect(callFunction()).rejects.toThrow('is not linked');
});
