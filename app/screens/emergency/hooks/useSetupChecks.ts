import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import type { SetupCheck } from '../components/SetupRow';
import { useLocationAction } from './useLocationAction';
import { usePermission } from './usePermission';

function useContactsCheck(): SetupCheck {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppStore(state => state.tables.contacts.length);
  const isReady = count > 0;
  const action = {
    label: t('contacts.add'),
    onPress: () => navigation.navigate('Contacts', { isAdding: true }),
  };
  return {
    icon: 'account-multiple',
    title: t('contacts.title'),
    description: isReady
      ? t('emergencySetup.contacts.ready', { count })
      : t('emergencySetup.contacts.missing'),
    isReady,
    action: isReady ? null : action,
  };
}

function useLocationCheck(): SetupCheck {
  const { t } = useTranslation();
  const { locationProvider } = useServices();
  const { status, requestPermission } = usePermission(locationProvider);
  const isReady = status === 'granted';
  const problemKey = status === 'disabled' ? 'disabled' : 'missing';
  return {
    icon: 'map-marker',
    title: t('emergencySetup.location.title'),
    description: t(`emergencySetup.location.${isReady ? 'ready' : problemKey}`),
    isReady,
    action: useLocationAction(status, requestPermission),
  };
}

function useCameraCheck(): SetupCheck {
  const { t } = useTranslation();
  const { systemSettings, torch } = useServices();
  const { status, requestPermission } = usePermission(torch);
  const isReady = status === 'granted';
  const actions = {
    granted: null,
    undetermined: {
      label: t('emergencySetup.camera.allow'),
      onPress: requestPermission,
    },
    denied: {
      label: t('common.openSettings'),
      onPress: () => systemSettings.open(),
    },
  };
  return {
    icon: 'flashlight',
    title: t('emergencySetup.camera.title'),
    description: t(`emergencySetup.camera.${isReady ? 'ready' : 'missing'}`),
    isReady,
    action: status && actions[status],
  };
}

export function useSetupChecks(): SetupCheck[] {
  return [useContactsCheck(), useLocationCheck(), useCameraCheck()];
}
