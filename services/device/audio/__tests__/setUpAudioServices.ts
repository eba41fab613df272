import {
  AppState,
  NativeModules,
  Platform,
  TurboModuleRegistry,
} from 'react-native';

import { createDeviceAudioServices } from '../createDeviceAudioServices';
import { resetAudioState } from './mockExpoAudio';
import { resetFileSystem } from './mockFileSystem';

jest.mock('expo-audio', () => jest.requireActual('./mockExpoAudio'));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./mockFileSystem')
);
jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(),
  getVolume: jest.fn(),
  setVolume: jest.fn(),
}));

export const volumeManager = jest.requireMock('react-native-volume-manager');

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

afterEach(() => jest.useRealTimers());

/** Returns the system state. On iOS, getVolume reads the module's own slider. */
function setUpVolumeManager() {
  const system = { volume: 0.25, isVolumeFixed: false, listeners: new Set() };
  let sliderValue;
  NativeModules.VolumeManager = {};
  NativeModules.VolumeManagerSilentListener = {};
  volumeManager.addVolumeListener.mockImplementation(listener => {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  });
  volumeManager.getVolume.mockImplementation(async () => ({
    volume: sliderValue ?? system.volume,
  }));
  volumeManager.setVolume.mockImplementation(async volume => {
    if (Platform.OS === 'ios') sliderValue = volume;
    if (system.isVolumeFixed || volume === system.volume) return;
    system.volume = volume;
    system.listeners.forEach(listener => listener({ volume }));
  });
  return system;
}

/** Returns the device adapters on mocked native modules, under fake timers. */
export function setUpAudioServices() {
  jest.useFakeTimers();
  resetAudioState();
  resetFileSystem();

  const system = setUpVolumeManager();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});

  const logger = { logError: jest.fn() };
  const services = createDeviceAudioServices(logger);
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  return { ...services, logger, setAppState, system };
}
