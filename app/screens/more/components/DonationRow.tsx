import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { CARD_GAP } from '@/constants/layout';
import type { DonationReport } from '@/content/donations/donationReports';
import { formatPeriod, formatYen } from '@/content/donations/formatDonation';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

export function DonationRow({
  report: { period, amountYen, receiptImage },
}: {
  report: DonationReport;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  return (
    <Touchable
      onPress={() => navigation.navigate('Receipt', { period })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatPeriod(period, language)}
        </AppText>
        <AppText variant="heading">{formatYen(amountYen, language)}</AppText>
        <Tag icon="magnify-plus-outline" label={t('donations.viewReceipt')} />
      </View>
      {!isStacked && (
        <Image
          source={receiptImage}
          aria-hidden
          style={[styles.thumbnail, { borderColor: colors.outlineVariant }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 4 },
  thumbnail: { width: 60, height: 84, borderRadius: 8, borderWidth: 1 },
});
