import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const THROTTLE_INTERVAL_MS = 400;

/**
 * Returns a function that calls `action` unless it called one within
 * THROTTLE_INTERVAL_MS. It guards a control whose target changes on the first
 * tap of a double tap, so its component must stay mounted across that change.
 */
export function useThrottledPress(): (action: () => unknown) => void {
  const { clock } = useServices();
  const lastPressMsRef = useRef(-Infinity);
  return action => {
    const nowMs = clock.getNow().getTime();
    // The difference is negative after the device clock is set back.
    if (Math.abs(nowMs - lastPressMsRef.current) < THROTTLE_INTERVAL_MS) return;
    lastPressMsRef.current = nowMs;
    action();
  };
}
