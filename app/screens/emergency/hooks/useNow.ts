import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Returns the current time, updated every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
