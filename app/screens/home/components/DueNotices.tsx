import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkCard } from '@/components/LinkRow';
import { ReminderNotice } from '@/components/ReminderNotice';
import { useAppStore } from '@/contexts/StoreContext';
import { isReviewDue } from '@/domain/review';
import { useTranslation } from '@/hooks/useTranslation';
import { selectExpiryGroups, selectProgress } from '@/store/selectors';

/** Notices about expiry dates, a due review and disabled reminders. */
export function DueNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiredCount = useAppStore(
    state => selectExpiryGroups(state).expired.length
  );
  const expiringCount = useAppStore(
    state => selectExpiryGroups(state).expiring.length
  );
  // For a complete bag, CompleteCard shows the due review.
  const hasReviewNotice = useAppStore(
    state =>
      isReviewDue(state.tables.reviewCycle, state.today) &&
      !selectProgress(state).isComplete
  );
  const isReminderNoticeDismissed = useAppStore(
    state => state.tables.settings.isReminderNoticeDismissed
  );
  const updateSettings = useAppStore(state => state.updateSettings);

  return (
    <>
      {expiredCount + expiringCount > 0 && (
        <LinkCard
          icon="flag"
          tone={expiredCount > 0 ? 'error' : 'accent'}
          title={
            expiredCount > 0
              ? t('home.expired', { count: expiredCount })
              : t('home.expiring', { count: expiringCount })
          }
          description={t('home.expiryDescription')}
          onPress={() => navigation.navigate('ExpiryList')}
        />
      )}
      {hasReviewNotice && (
        <LinkCard
          icon="clipboard-check"
          tone="accent"
          title={t('home.reviewDue.title')}
          description={t('home.reviewDue.caption')}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {!isReminderNoticeDismissed && (
        <ReminderNotice
          onDismiss={() => updateSettings({ isReminderNoticeDismissed: true })}
        />
      )}
    </>
  );
}
