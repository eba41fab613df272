import type { PlannedNotification } from '@/domain/notifications';
import type { Language } from '@/domain/tables';

import { I18N_INSTANCES } from './i18n';
import type { BagItem } from './items/bagItems';

interface NotificationText {
  title: string;
  body: string;
}

/** The text appears on the lock screen, so it never names a private item. */
export function formatNotification(
  { kind, items }: PlannedNotification<BagItem>,
  language: Language
): NotificationText {
  const { t } = I18N_INSTANCES[language];
  const title = t(`notifications.${kind}.title`);
  const [item] = items;
  if (
    (kind === 'daily' || kind === 'expiry') &&
    items.length === 1 &&
    item &&
    !item.isPrivate
  ) {
    return {
      title,
      body: t(`notifications.${kind}.itemBody`, {
        item: item.text[language].title,
      }),
    };
  }
  return { title, body: t(`notifications.${kind}.body`) };
}
