import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ExportFile } from '@/domain/backup/fileFormat';
import { toLocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { RowContent } from '../RowContent';

const ROWS = [
  { key: 'checked', icon: 'bag-personal', tone: 'primary' },
  { key: 'customItems', icon: 'playlist-plus', tone: 'indigo' },
  { key: 'bestStreak', icon: 'fire', tone: 'accent' },
  { key: 'contacts', icon: 'account-multiple', tone: 'teal' },
  { key: 'periods', icon: 'calendar-heart', tone: 'rose' },
  { key: 'voices', icon: 'account-voice', tone: 'orange' },
] as const;

export function ImportSummary({ file }: { file: ExportFile }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isStacked = useIsStacked();
  const counts = {
    checked: file.itemStates.filter(state => state.checked).length,
    customItems: file.customItems?.length ?? 0,
    bestStreak: file.streak.best,
    contacts: file.contacts.length,
    periods: file.periods.length,
    voices: file.voices.length,
  };
  return (
    <View style={styles.summary}>
      <RowContent
        icon="file-account"
        iconTone="violet"
        title={t('import.owner', { name: file.profile.displayName })}
        description={t('import.exportedOn', {
          date: formatDate(toLocalDate(file.exportedAt), 'yearMonthDay'),
        })}
      />
      <Divider bold />
      {ROWS.map(({ key, icon, tone }) => (
        <View key={key} accessible style={styles.row}>
          {!isStacked && <IconBadge icon={icon} tone={tone} size={28} />}
          <AppText style={styles.label}>{t(`import.labels.${key}`)}</AppText>
          <AppText variant="label">
            {t(`import.counts.${key}`, { count: counts[key] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
