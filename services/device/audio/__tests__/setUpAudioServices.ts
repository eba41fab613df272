import { AppState, NativeModules, TurboModuleRegistry } from 'react-native';

import { createDeviceAudioServices } from '../createDeviceAudioServices';
import { resetAudioState } from './mockExpoAudio';
import { resetFileSystem } from './mockFileSystem';

jest.mock('expo-audio', () => jest.requireActual('./mockExpoAudio'));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./mockFileSystem')
);
jest.mock('react-native-volume-manager', () => ({
  getVolume: jest.fn(),
  setVolume: jest.fn(),
}));

export const volumeManager = jest.requireMock('react-native-volume-manager');

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

afterEach(() => jest.useRealTimers());

/** Returns the device adapters on mocked native modules, under fake timers. */
export function setUpAudioServices() {
  jest.useFakeTimers();
  resetAudioState();
  resetFileSystem();

  const system = { volume: 0.25 };
  NativeModules.VolumeManager = {};
  NativeModules.VolumeManagerSilentListener = {};
  volumeManager.getVolume.mockImplementation(async () => ({ ...system }));
  volumeManager.setVolume.mockImplementation(async volume => {
    system.volume = volume;
  });
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});

  const logger = { logError: jest.fn() };
  const services = createDeviceAudioServices(logger);
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  return { ...services, logger, setAppState, system };
}
