import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import type { DonationReport } from '@/content/donations/donationReports';
import { formatYen } from '@/content/donations/formatDonation';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTranslation } from '@/hooks/useTranslation';

export function DonationTotal({
  reports,
}: {
  reports: readonly DonationReport[];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (reports.length === 0) {
    return (
      <Card accessible>
        <RowContent
          icon="sprout"
          iconTone="rose"
          title={t('donations.emptyTitle')}
          description={t('donations.emptyMessage')}
        />
      </Card>
    );
  }
  const totalYen = reports.reduce((sum, report) => sum + report.amountYen, 0);
  return (
    <Card accessible style={styles.total}>
      <AppText variant="title" isCentered>
        {formatYen(totalYen, language)}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('donations.total', { count: reports.length })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { gap: 0, paddingVertical: 20 },
});
