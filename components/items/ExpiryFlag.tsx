import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import type { LocalDate } from '@/domain/dates';
import { getExpiryStatus } from '@/domain/expiry';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { Tag } from '../Tag';

const APPEARANCE = {
  valid: { icon: 'calendar-check', tone: 'neutral' },
  expiring: { icon: 'flag', tone: 'accent' },
  expired: { icon: 'flag', tone: 'error' },
} as const;

interface ExpiryFlagProps {
  expiry: LocalDate;
  /** Forms the testID `<status>-flag-<itemId>`. */
  itemId?: string;
}

export function ExpiryFlag({ expiry, itemId }: ExpiryFlagProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useAppStore(state => state.today);
  const status = getExpiryStatus(expiry, today);
  const isCurrentYear = expiry.slice(0, 4) === today.slice(0, 4);
  const date = formatDate(expiry, isCurrentYear ? 'monthDay' : 'yearMonthDay');
  return (
    <Tag
      {...APPEARANCE[status]}
      label={t(`expiry.flags.${status}`, { date })}
      testID={itemId && `${status}-flag-${itemId}`}
    />
  );
}
