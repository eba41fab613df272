import type { LocationFix } from '@/domain/location';
import type {
  LocationListener,
  LocationPermission,
  LocationProvider,
} from '@/services/LocationProvider';

import type { ActivityLog } from '../ActivityLog';

/** `ageMs` is the age of the fix when it is reported; the default is 0. */
type FakePosition = Omit<LocationFix, 'timestampMs'> & { ageMs?: number };
type FakeResult = 'denied' | 'pending' | 'error' | FakePosition;

/** Tokyo Station. */
export const SAMPLE_POSITION = {
  latitude: 35.681236,
  longitude: 139.767125,
  accuracy: 12,
};

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'granted';
  /** The user's answer to the prompt. */
  promptResult: LocationPermission = 'granted';
  promptCount = 0;
  settingsOpenCount = 0;
  readonly listeners = new Set<LocationListener>();
  private result: FakeResult = SAMPLE_POSITION;

  constructor(private readonly activityLog: ActivityLog) {}

  /** Sets the permission to match `result`, and reports it to running watches. */
  setResult(result: FakeResult): void {
    this.result = result;
    this.permission = result === 'denied' ? 'denied' : 'granted';
    [...this.listeners].forEach(listener => this.reportResult(listener));
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
      this.activityLog.report({
        title: 'Location permission prompt',
        detail: this.permission,
      });
    }
    return this.permission;
  }

  watchPosition(listener: LocationListener): () => void {
    this.listeners.add(listener);
    void Promise.resolve().then(() => this.reportResult(listener));
    return () => void this.listeners.delete(listener);
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
    this.activityLog.report({
      title: 'System settings',
      detail: 'The phone opens its location settings.',
    });
  }

  private reportResult(listener: LocationListener): void {
    if (this.result === 'pending' || !this.listeners.has(listener)) return;
    if (typeof this.result === 'string') {
      listener.onError();
      return;
    }
    const { ageMs = 0, ...position } = this.result;
    listener.onFix({ ...position, timestampMs: Date.now() - ageMs });
  }
}
