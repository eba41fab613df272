import type { LocationFix } from '@/domain/location';

import type { PermissionSource } from './PermissionSource';
import type { PermissionStatus } from './PermissionStatus';

/** 'disabled' means that location is switched off for the whole device. */
export type LocationPermission = PermissionStatus | 'disabled';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** No further fix follows. */
  onError(): void;
}

export interface LocationProvider extends PermissionSource<LocationPermission> {
  /** Reports the last known fix and each new one. Returns a function that stops the watch. */
  watchPosition(listener: LocationListener): () => void;
  /** Opens the settings page nearest to the device's location switch. */
  openSettings(): void;
}
