import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStoreApi } from '@/contexts/StoreContext';

import { createLocationTracker } from '../messaging/createLocationTracker';
import type { LocationTracker } from '../messaging/createLocationTracker';
import { createMessageFlow } from '../messaging/createMessageFlow';
import type { MessageFlow } from '../messaging/createMessageFlow';

interface Messaging {
  tracker: LocationTracker;
  flow: MessageFlow;
}

/** Locates while the screen is focused. `onComposerOpen` must be a stable function. */
export function useMessaging(onComposerOpen: () => void): Messaging {
  const services = useServices();
  const appStore = useStoreApi();
  const [{ tracker, flow }] = useState(() => {
    const dependencies = {
      services,
      appStore,
      tracker: createLocationTracker(services.locationProvider),
      onComposerOpen,
    };
    return {
      tracker: dependencies.tracker,
      flow: createMessageFlow(dependencies),
    };
  });

  useFocusEffect(
    useCallback(() => {
      tracker.start();
      const unsubscribe = services.appLifecycle.subscribe(visibility => {
        if (visibility === 'background') {
          tracker.stop();
          return;
        }
        tracker.start();
        flow.clearComposerLock();
      });
      return () => {
        unsubscribe();
        tracker.stop();
        flow.cancelWait();
      };
    }, [flow, services, tracker])
  );
  return { tracker, flow };
}
