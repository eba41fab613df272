import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Updates on every render and on return to the foreground. */
export function useDayPeriod(): DayPeriod {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, () =>
    getDayPeriod(clock.getNow().getHours())
  );
}
