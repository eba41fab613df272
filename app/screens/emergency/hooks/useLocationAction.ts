import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocationPermission } from '@/services/LocationProvider';

export interface SetupAction {
  label: string;
  onPress: () => void;
}

/** Returns the action that makes location available, or null if none is needed. */
export function useLocationAction(
  permission: LocationPermission | null,
  requestPermission: () => void
): SetupAction | null {
  const { t } = useTranslation();
  const { locationProvider, systemSettings } = useServices();
  if (permission === null || permission === 'granted') return null;
  if (permission === 'undetermined')
    return { label: t('location.allow'), onPress: requestPermission };
  return {
    label: t('common.openSettings'),
    onPress: () =>
      permission === 'disabled'
        ? locationProvider.openSettings()
        : systemSettings.open(),
  };
}
