import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { MascotHero } from '@/components/mascot/MascotHero';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';

import { DonationRow } from './components/DonationRow';
import { DonationTotal } from './components/DonationTotal';
import { InfoRow } from './components/InfoRow';

const REPORTED_FACTS = [
  { key: 'amount', icon: 'currency-jpy', tone: 'green' },
  { key: 'receipt', icon: 'file-document', tone: 'accent' },
  { key: 'timing', icon: 'update', tone: 'primary' },
] as const;

export function DonationsScreen(): ReactElement {
  const { t } = useTranslation();
  const reports = [...useServices().donationReportSource.getReports()].sort(
    (first, second) => (first.period < second.period ? 1 : -1)
  );
  const hasReports = reports.length > 0;
  return (
    <Screen header={<BandHeader title={t('donations.title')} hasBackButton />}>
      <ScrollContent>
        <MascotHero
          pose="happy"
          caption={t('donations.pledgeCaption')}
          title={t('donations.pledge')}
          speech={t('donations.speech')}
        />
        <DonationTotal reports={reports} />
        <SectionTitle
          title={t(hasReports ? 'donations.reports' : 'donations.upcoming')}
        />
        <ListCard>
          {hasReports
            ? reports.map(report => (
                <DonationRow key={report.period} report={report} />
              ))
            : REPORTED_FACTS.map(({ key, icon, tone }) => (
                <InfoRow
                  key={key}
                  icon={icon}
                  iconTone={tone}
                  title={t(`donations.facts.${key}.title`)}
                  description={t(`donations.facts.${key}.description`)}
                />
              ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
