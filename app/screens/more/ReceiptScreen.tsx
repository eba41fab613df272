import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatPeriod, formatYen } from '@/content/donations/formatDonation';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import { ZoomableImage } from './components/ZoomableImage';

const SCALES = ['1', '2', '3'];

export function ReceiptScreen({
  route: {
    params: { period },
  },
}: {
  route: { params: { period: string } };
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const [scale, setScale] = useState('1');
  const report = useServices()
    .donationReportSource.getReports()
    .find(candidate => candidate.period === period);
  if (!report) throw new Error(`No donation report has period "${period}"`);

  return (
    <Screen
      header={<ScreenHeader title={t('donations.receipt')} />}
      footer={
        <SegmentedControl
          label={t('donations.zoom')}
          value={scale}
          onChange={setScale}
          options={SCALES.map(value => ({
            value,
            label: t('donations.scale', { scale: value }),
          }))}
        />
      }
    >
      <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        <ZoomableImage
          source={report.receiptImage}
          label={t('donations.receiptLabel', {
            period: formatPeriod(period, language),
            amount: formatYen(report.amountYen, language),
          })}
          scale={Number(scale)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: 4 },
});
