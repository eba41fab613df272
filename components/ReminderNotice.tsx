import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';
import { Notice } from './Notice';

/** Shown while the notification permission is missing. */
export function ReminderNotice({
  onDismiss,
}: {
  onDismiss?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const permission = useAppStore(state => state.notificationPermission);
  const requestPermission = useAppStore(
    state => state.requestNotificationPermission
  );
  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      icon="bell-off-outline"
      tone="accent"
      text={t('notifications.disabled')}
    >
      <View style={styles.actions}>
        {onDismiss && (
          <Button
            label={t('common.notNow')}
            variant="surface"
            isSmall
            onPress={onDismiss}
          />
        )}
        <Button
          label={t(isDenied ? 'common.openSettings' : 'notifications.enable')}
          isSmall
          onPress={isDenied ? () => systemSettings.open() : requestPermission}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
