import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceKeepAwake } from '../createDeviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('deactivates one tag without the other', () => {
  const keepAwake = createDeviceKeepAwake({ logError: jest.fn() });
  keepAwake.activate('alarm');

  keepAwake.activate('light')();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([
    ['alarm'],
    ['light'],
  ]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['light']]);
});

it('logs both rejections', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error());
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error());
  const logError = jest.fn();

  createDeviceKeepAwake({ logError }).activate('light')();
  await Promise.resolve();

  expect(logError).toHaveBeenCalledTimes(2);
});
