import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionSource } from '@/services/PermissionSource';

interface Permission<Status> {
  /** Null until the first read completes. */
  status: Status | null;
  /** A stable function. */
  requestPermission: () => void;
}

/** Reads the permission on focus, and on return from the system settings. */
export function usePermission<Status>(
  source: PermissionSource<Status>
): Permission<Status> {
  const { appLifecycle } = useServices();
  const [status, setStatus] = useState<Status | null>(null);
  useFocusEffect(
    useCallback(() => {
      void source.getPermission().then(setStatus);
      return appLifecycle.subscribe(visibility => {
        if (visibility === 'foreground')
          void source.getPermission().then(setStatus);
      });
    }, [appLifecycle, source])
  );
  const requestPermission = useCallback(() => {
    void source.requestPermission().then(setStatus);
  }, [source]);
  return { status, requestPermission };
}
