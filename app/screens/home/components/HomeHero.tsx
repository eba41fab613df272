import type { ReactElement } from 'react';

import { MascotHero } from '@/components/mascot/MascotHero';
import type { MascotPose } from '@/components/mascot/poses';
import { useAppStore } from '@/contexts/StoreContext';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { useDayPeriod } from '../hooks/useDayPeriod';
import { selectDayStatus } from '../selectors';
import type { DayStatus } from '../selectors';

const POSES: Record<DayStatus, MascotPose> = {
  unavailable: 'puzzled',
  firstDay: 'idle',
  pending: 'idle',
  resumed: 'idle',
  done: 'happy',
  complete: 'carrying',
  reviewDue: 'reading',
  empty: 'puzzled',
};

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const dayPeriod = useDayPeriod();
  const today = useAppStore(state => state.today);
  const name = useAppStore(state => state.tables.profile?.displayName ?? '');
  const status = useAppStore(selectDayStatus);
  return (
    <MascotHero
      pose={POSES[status]}
      caption={formatDate(today, 'weekdayMonthDay')}
      title={t(`home.greetings.${dayPeriod}`, { name })}
      speech={t(`home.speech.${status}`)}
    />
  );
}
