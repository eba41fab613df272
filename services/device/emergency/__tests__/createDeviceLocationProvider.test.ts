import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';

import { createDeviceLocationProvider } from '../createDeviceLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(ExpoLocation);
const provider = createDeviceLocationProvider({ logError: jest.fn() });
const listener = { onFix: jest.fn(), onError: jest.fn() };
const remove = jest.fn();
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

function createLocation(accuracy) {
  return {
    coords: { latitude: 35, longitude: 139, accuracy },
    timestamp: 1234,
  } as never;
}

function emitLocation(location) {
  native.watchPositionAsync.mock.calls[0]?.[1](location);
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  native.watchPositionAsync.mockResolvedValue({ remove });
});

it.each([
  [true, true, true, 'granted'],
  [true, true, false, 'disabled'],
  [false, true, true, 'undetermined'],
  [false, false, true, 'denied'],
  [false, false, false, 'disabled'],
])(
  'maps granted %s, canAskAgain %s, services enabled %s to %s',
  async (granted, canAskAgain, isEnabled, expected) => {
    native.getForegroundPermissionsAsync.mockResolvedValue({
      granted,
      canAskAgain,
    } as never);
    native.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await provider.getPermission()).toBe(expected);
  }
);

it('reports a failed prompt as denied', async () => {
  native.requestForegroundPermissionsAsync.mockRejectedValue(new Error());

  expect(await provider.requestPermission()).toBe('denied');
});

it('watches with GPS accuracy and without a settings dialog', () => {
  provider.watchPosition(listener);

  expect(native.watchPositionAsync.mock.calls[0]?.[0]).toEqual({
    accuracy: ExpoLocation.Accuracy.High,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('reports a last known fix of at most 30 minutes with its own time', async () => {
  native.getLastKnownPositionAsync.mockResolvedValue(createLocation(20));

  provider.watchPosition(listener);
  await flushPromises();

  expect(native.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 1_800_000,
  });
  expect(listener.onFix).toHaveBeenCalledWith({
    latitude: 35,
    longitude: 139,
    accuracy: 20,
    timestampMs: 1234,
  });
});

it('keeps watching when the last known fix cannot be read', async () => {
  native.getLastKnownPositionAsync.mockRejectedValue(new Error());

  provider.watchPosition(listener);
  await flushPromises();
  emitLocation(createLocation(5));

  expect(listener.onError).not.toHaveBeenCalled();
  expect(listener.onFix).toHaveBeenCalledTimes(1);
});

it.each([null, 0, -1])('reports the accuracy %s as unknown', accuracy => {
  provider.watchPosition(listener);

  emitLocation(createLocation(accuracy));

  expect(listener.onFix.mock.calls[0][0].accuracy).toBeNull();
});

it('reports a watch that cannot start', async () => {
  native.watchPositionAsync.mockRejectedValue(new Error());

  provider.watchPosition(listener);
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('removes a running watch and ignores a late fix', async () => {
  const stopWatch = provider.watchPosition(listener);
  await flushPromises();

  stopWatch();
  emitLocation(createLocation(5));

  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener.onFix).not.toHaveBeenCalled();
});

it('removes a watch that is stopped before it has started', async () => {
  provider.watchPosition(listener)();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('opens the location settings on Android and the app settings on iOS', () => {
  const methodName = Platform.OS === 'android' ? 'sendIntent' : 'openSettings';
  const openPage = jest.spyOn(Linking, methodName).mockResolvedValue();

  provider.openSettings();

  expect(openPage).toHaveBeenCalledTimes(1);
});
