import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getNotificationKind } from '@/domain/notifications';

/** Opens the screen that a tapped notification refers to. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.subscribeToTaps(id => {
        const kind = getNotificationKind(id);
        if (kind === 'review') navigation.navigate('Review');
        else if (kind === 'expiry') navigation.navigate('ExpiryList');
        else navigation.navigate('Main', { screen: 'Home' }, { pop: true });
      }),
    [navigation, notifier]
  );
}
