const RECENT_FIX_AGE_MS = 2 * 60_000;
export const MAX_FIX_AGE_MS = 30 * 60_000;
/** Within this interval accuracy decides between two fixes; beyond it, age. */
const CONCURRENT_FIX_INTERVAL_MS = 30_000;
/** Leaves 200 ms of timer latency within the 10 s limit for opening the composer. */
export const LOCATION_TIMEOUT_MS = 9800;

export interface LocationFix {
  latitude: number;
  longitude: number;
  /** The radius in metres; null when the device does not report it. */
  accuracy: number | null;
  timestampMs: number;
}

export interface MessageLocation {
  fix: LocationFix;
  /** False for a last known fix, which is more than 2 minutes old. */
  isRecent: boolean;
}

/** Returns null when `fix` is missing or more than 30 minutes old. */
export function classifyFix(
  fix: LocationFix | null,
  now: Date
): MessageLocation | null {
  if (!fix) return null;
  const ageMs = now.getTime() - fix.timestampMs;
  if (ageMs > MAX_FIX_AGE_MS) return null;
  return { fix, isRecent: ageMs <= RECENT_FIX_AGE_MS };
}

export function selectBestFix(
  current: LocationFix | null,
  next: LocationFix
): LocationFix {
  if (!current) return next;
  const intervalMs = next.timestampMs - current.timestampMs;
  if (Math.abs(intervalMs) > CONCURRENT_FIX_INTERVAL_MS)
    return intervalMs > 0 ? next : current;
  return (next.accuracy ?? Infinity) <= (current.accuracy ?? Infinity)
    ? next
    : current;
}

/** Returns five decimals with a decimal point, in every locale. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function formatCoordinates(fix: LocationFix): string {
  return `${formatDegrees(fix.latitude)},${formatDegrees(fix.longitude)}`;
}

/** Returns null when `fix` has no accuracy. */
export function formatAccuracy({ accuracy }: LocationFix): string | null {
  return accuracy === null ? null : `±${Math.ceil(accuracy)} m`;
}

/** Encodes the comma, at which some messaging apps end a link. */
export function createMapUrl(fix: LocationFix): string {
  return `https://maps.google.com/?q=${encodeURIComponent(formatCoordinates(fix))}`;
}
