import type { PermissionStatus } from './PermissionStatus';

/** Neither call rejects: a native failure resolves to 'denied'. */
export interface PermissionSource<Status = PermissionStatus> {
  getPermission(): Promise<Status>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<Status>;
}
