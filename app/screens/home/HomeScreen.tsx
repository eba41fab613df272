import type { ReactElement } from 'react';

import { Deferred } from '@/components/Deferred';
import { EmergencyButton } from '@/components/EmergencyButton';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { includesBagTable } from '@/domain/reconcileBag';

import { DueNotices } from './components/DueNotices';
import { HomeHero } from './components/HomeHero';
import { PeriodBanner } from './components/PeriodBanner';
import { Shortcuts } from './components/Shortcuts';
import { StatRow } from './components/StatRow';
import { TodayCard } from './components/TodayCard';

export function HomeScreen(): ReactElement {
  const { colors } = useAppTheme();
  const isBagReadable = useAppStore(
    state => !includesBagTable(state.unreadableTables)
  );
  return (
    <Screen
      header={<StatusBarInset backgroundColor={colors.headerBackground} />}
      footer={<EmergencyButton />}
    >
      <ScrollContent>
        <HomeHero />
        <TodayCard />
        {isBagReadable && <StatRow />}
        <PeriodBanner />
        <DueNotices />
        <Deferred>
          <Shortcuts />
        </Deferred>
      </ScrollContent>
    </Screen>
  );
}
