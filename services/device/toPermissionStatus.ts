import type { PermissionStatus } from '../PermissionStatus';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Maps to 'denied' only when the system no longer shows its prompt. */
export function toPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
