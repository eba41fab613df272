import { LOCATION_TIMEOUT_MS, classifyFix } from '@/domain/location';
import type { MessageLocation } from '@/domain/location';
import type { Clock } from '@/services/Clock';

import type { LocationState, LocationTracker } from './createLocationTracker';
import { waitForState } from './waitForState';

export type LocationProblem = 'denied' | 'disabled' | 'notFound';

export interface LocationResult {
  location: MessageLocation | null;
  problem: LocationProblem | null;
}

interface ResolveOptions {
  clock: Clock;
  signal: AbortSignal;
  /** Called only if there is a wait, when its timeout starts. */
  onWaitStart: () => void;
}

/** Returns a recent fix at once, or else the best result within the timeout. */
export async function resolveLocation(
  tracker: LocationTracker,
  { clock, signal, onWaitStart }: ResolveOptions
): Promise<LocationResult> {
  const hasRecentFix = ({ fix }: LocationState): boolean =>
    classifyFix(fix, clock.getNow())?.isRecent ?? false;
  const isSettled = (state: LocationState): boolean =>
    hasRecentFix(state) ||
    state.hasWatchFailed ||
    state.permission !== 'granted';

  // The timeout starts after the prompt, which the user may take long to answer.
  if (!hasRecentFix(tracker.store.getState()))
    await tracker.requestPermission();
  if (!signal.aborted && !isSettled(tracker.store.getState())) {
    onWaitStart();
    await waitForState(tracker.store, isSettled, {
      signal,
      timeoutMs: LOCATION_TIMEOUT_MS,
    });
  }

  const { fix, permission } = tracker.store.getState();
  const location = classifyFix(fix, clock.getNow());
  if (permission === 'granted')
    return { location, problem: location?.isRecent ? null : 'notFound' };
  return {
    location,
    problem: permission === 'disabled' ? 'disabled' : 'denied',
  };
}
