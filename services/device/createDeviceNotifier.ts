import * as Notifications from 'expo-notifications';

import { I18N_INSTANCES, resolveLanguage } from '@/content/i18n';

import type { LocaleProvider } from '../LocaleProvider';
import type { Notifier } from '../Notifier';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'reminders';

export function createDeviceNotifier(localeProvider: LocaleProvider): Notifier {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  /** Android 13 shows the permission prompt only once a channel exists. No effect on iOS. */
  async function createChannel(): Promise<void> {
    const language = resolveLanguage(null, localeProvider.getLanguageTags());
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: I18N_INSTANCES[language].t('notifications.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    // Every synchronisation starts here, so the channel precedes each schedule call.
    getPermission: async () => {
      await createChannel();
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => {
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    schedule: async (id, date, title, body) => {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    getScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    subscribeToTaps: listener => {
      function handleResponse(
        response: Notifications.NotificationResponse
      ): void {
        // Clearing prevents Android from redelivering the tap to a later subscriber.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
