import type { ReactElement } from 'react';

import { ErrorScreen } from '@/app/screens/launch/ErrorScreen';
import { LoadingScreen } from '@/app/screens/launch/LoadingScreen';
import { OnboardingScreen } from '@/app/screens/onboarding/OnboardingScreen';
import { useAppStore } from '@/contexts/StoreContext';

import { useRefusedChangeNotice } from './hooks/useRefusedChangeNotice';
import { TabNavigator } from './TabNavigator';

/** The bottom route. It is never removed, so Emergency can open above it at any time. */
export function MainScreen(): ReactElement {
  const isHydrated = useAppStore(state => state.isHydrated);
  const isProfileUnreadable = useAppStore(state =>
    state.unreadableTables.includes('profile')
  );
  const hasProfile = useAppStore(state => state.tables.profile !== null);
  const refreshTables = useAppStore(state => state.refreshTables);
  useRefusedChangeNotice();

  if (!isHydrated) return <LoadingScreen />;
  if (isProfileUnreadable)
    return <ErrorScreen cause="storage" onRetry={refreshTables} />;
  return hasProfile ? <TabNavigator /> : <OnboardingScreen />;
}
