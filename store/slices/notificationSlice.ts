import { formatNotification } from '@/content/formatNotification';
import { planNotifications } from '@/domain/notifications';
import type { TableName } from '@/domain/tables';
import type { PermissionStatus } from '@/services/PermissionStatus';

import type { SliceContext } from '../AppState';
import { createTaskQueue } from '../createTaskQueue';
import { getLanguage, selectRequiredItems } from '../selectors';

/** The tables that no notification depends on. */
const UNRELATED_TABLE_NAMES: readonly TableName[] = ['contacts', 'voices'];

export interface NotificationSlice {
  /** Null until the permission has been read. */
  notificationPermission: PermissionStatus | null;
  /** Makes the pending notifications equal the planned list. Never rejects. */
  syncNotifications(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function createNotificationSlice({
  set,
  get,
  services,
}: SliceContext): NotificationSlice {
  const { clock, localeProvider, logger, notifier } = services;
  const enqueueTask = createTaskQueue();
  /** The content last scheduled by this process, by notification id. */
  const signatures = new Map<string, string>();

  function logFailure(operation: string) {
    return (error: unknown): void =>
      logger.logError(`Notifier ${operation} failed`, error);
  }

  async function applyPlan(): Promise<void> {
    const notificationPermission = await notifier.getPermission();
    if (notificationPermission !== get().notificationPermission)
      set({ notificationPermission });
    const scheduledIds = await notifier.getScheduledIds();

    const state = get();
    // A plan computed from in-memory defaults would cancel valid notifications.
    if (
      state.unreadableTables.some(name => !UNRELATED_TABLE_NAMES.includes(name))
    )
      return;
    const planned =
      notificationPermission === 'granted'
        ? planNotifications(
            state.tables,
            selectRequiredItems(state),
            clock.getNow()
          )
        : [];
    const language = getLanguage(state, localeProvider);

    for (const id of scheduledIds) {
      if (planned.some(notification => notification.id === id)) continue;
      await notifier.cancel(id).catch(logFailure(`cancel("${id}")`));
    }
    for (const notification of planned) {
      const { id, date } = notification;
      const { title, body } = formatNotification(notification, language);
      const signature = [date.getTime(), title, body].join('\n');
      if (scheduledIds.includes(id) && signatures.get(id) === signature)
        continue;
      await notifier
        .schedule(id, date, title, body)
        .then(
          () => signatures.set(id, signature),
          logFailure(`schedule("${id}")`)
        );
    }
  }

  function syncNotifications(): Promise<void> {
    return enqueueTask(applyPlan).catch(logFailure('synchronisation'));
  }

  return {
    notificationPermission: null,
    syncNotifications,
    requestNotificationPermission: async () => {
      await notifier.requestPermission().catch(logFailure('requestPermission'));
      await syncNotifications();
    },
  };
}
