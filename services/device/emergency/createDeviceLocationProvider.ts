import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type {
  LocationObject,
  LocationPermissionResponse,
  LocationSubscription,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import { MAX_FIX_AGE_MS } from '@/domain/location';
import type { LocationFix } from '@/domain/location';

import type {
  LocationListener,
  LocationPermission,
  LocationProvider,
} from '../../LocationProvider';
import type { Logger } from '../../Logger';
import { toPermissionStatus } from '../toPermissionStatus';

function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return {
    latitude,
    longitude,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracy: accuracy && accuracy > 0 ? accuracy : null,
    timestampMs: timestamp,
  };
}

export function createDeviceLocationProvider(logger: Logger): LocationProvider {
  async function resolvePermission(
    getResponse: () => Promise<LocationPermissionResponse>
  ): Promise<LocationPermission> {
    try {
      const status = toPermissionStatus(await getResponse());
      if (status === 'undetermined') return status;
      // iOS also answers 'denied' while the device's switch is off.
      return (await hasServicesEnabledAsync()) ? status : 'disabled';
    } catch (error) {
      logger.logError('Reading the location permission failed', error);
      return 'denied';
    }
  }

  function watchPosition(listener: LocationListener): () => void {
    let isStopped = false;
    let subscription: LocationSubscription | undefined;

    function reportLocation(location: LocationObject | null): void {
      if (location && !isStopped) listener.onFix(toLocationFix(location));
    }

    function reportError(error: unknown): void {
      logger.logError('watchPositionAsync failed', error);
      if (!isStopped) listener.onError();
    }

    getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).then(
      reportLocation,
      error => logger.logError('getLastKnownPositionAsync failed', error)
    );
    // Accuracy.High selects GPS on Android; the default needs a network.
    watchPositionAsync(
      {
        accuracy: Accuracy.High,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      reportLocation,
      reportError
    ).then(startedSubscription => {
      subscription = startedSubscription;
      if (isStopped) subscription.remove();
    }, reportError);

    return () => {
      isStopped = true;
      subscription?.remove();
    };
  }

  return {
    getPermission: () =>
      resolvePermission(() => getForegroundPermissionsAsync()),
    requestPermission: () =>
      resolvePermission(() => requestForegroundPermissionsAsync()),
    watchPosition,
    openSettings: () => {
      // iOS has no public URL for the device's location switch.
      const opening =
        Platform.OS === 'android'
          ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
          : Linking.openSettings();
      opening.catch(error =>
        logger.logError('Opening the location settings failed', error)
      );
    },
  };
}
