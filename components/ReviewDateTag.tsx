import type { ReactElement } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { getReviewDate } from '@/domain/review';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { Tag } from './Tag';

export function ReviewDateTag(): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const reviewDate = useAppStore(state =>
    getReviewDate(state.tables.reviewCycle)
  );
  if (!reviewDate) return null;
  return (
    <Tag
      icon="calendar-check"
      label={t('review.nextDate', {
        date: formatDate(reviewDate, 'yearMonthDay'),
      })}
    />
  );
}
