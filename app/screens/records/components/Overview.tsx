import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { MascotPose } from '@/components/mascot/poses';
import { Notice } from '@/components/Notice';
import { CARD_GAP } from '@/constants/layout';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import { usePeriodActions } from '../hooks/usePeriodActions';
import { selectRecordsStatus } from '../selectors';
import type { RecordsStatus } from '../selectors';
import { QuickEntryCard } from './QuickEntryCard';
import { SummaryCard } from './SummaryCard';

const POSES: Record<Exclude<RecordsStatus, 'active'>, MascotPose> = {
  empty: 'reading',
  off: 'calm',
  pregnant: 'happy',
  unreadable: 'puzzled',
};

/** The cards above the log: the figures, or the reason that there are none. */
export function Overview({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreApi();
  const status = useAppStore(selectRecordsStatus);
  const { startToday } = usePeriodActions();

  function enableTracking(): void {
    const { tables, saveProfile } = store.getState();
    if (tables.profile)
      void saveProfile({ ...tables.profile, periodTracking: true });
  }

  if (status === 'active') {
    return (
      <View style={styles.cards}>
        <SummaryCard />
        <QuickEntryCard />
      </View>
    );
  }
  return (
    <Card style={styles.statusCard}>
      <EmptyState
        pose={POSES[status]}
        title={t(`records.${status}.title`)}
        message={t(`records.${status}.message`)}
      >
        {status === 'empty' && (
          <>
            <Button
              label={t('records.today.start')}
              icon="water"
              onPress={startToday}
            />
            <Button
              label={t('records.empty.addEarlier')}
              variant="tonal"
              onPress={onAdd}
            />
            <Notice icon="lock-outline" text={t('records.empty.privacy')} />
          </>
        )}
        {status === 'off' && (
          <Button label={t('records.off.action')} onPress={enableTracking} />
        )}
        {status === 'pregnant' && (
          <Button
            label={t('records.pregnant.action')}
            variant="tonal"
            onPress={() =>
              navigation.navigate('EditAnswer', { question: 'household' })
            }
          />
        )}
        {status === 'unreadable' && (
          <Button
            label={t('common.retry')}
            onPress={() => store.getState().refreshTables()}
          />
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, marginTop: CARD_GAP },
  statusCard: { padding: 8, paddingBottom: 0, marginTop: CARD_GAP },
});
