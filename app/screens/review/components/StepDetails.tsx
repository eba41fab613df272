import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExport } from '@/components/backup/useExport';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
import { useTranslation } from '@/hooks/useTranslation';
import { selectExpiryGroups, selectRequiredItems } from '@/store/selectors';

import type { StepKey } from '../reviewSteps';
import { LiveItemRow } from './LiveItemRow';

/** The rest are reached through the expiry list, which is virtualised. */
const MAX_EXPIRY_ROWS = 5;

function ExpiryDetails(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expired, expiring } = useFocusSnapshot(selectExpiryGroups);
  const items = [...expired, ...expiring];
  const hiddenCount = items.length - MAX_EXPIRY_ROWS;
  return (
    <>
      {items.length === 0 ? (
        <Notice
          icon="check-circle-outline"
          tone="green"
          text={t('review.noExpiry')}
        />
      ) : (
        <View>
          {items.slice(0, MAX_EXPIRY_ROWS).map(item => (
            <LiveItemRow key={item.id} itemId={item.id} />
          ))}
        </View>
      )}
      <Button
        label={
          hiddenCount > 0
            ? t('review.moreDates', { count: hiddenCount })
            : t('review.allDates')
        }
        variant="text"
        isSmall
        onPress={() => navigation.navigate('ExpiryList')}
        style={styles.textButton}
      />
    </>
  );
}

function BatteryDetails(): ReactElement {
  const language = useLanguage();
  const items = useAppStore(selectRequiredItems).filter(
    item => item.usesBattery
  );
  return (
    <View style={styles.tags}>
      {items.map(item => (
        <Tag
          key={item.id}
          icon={item.icon}
          label={item.text[language].title}
          tone="neutral"
        />
      ))}
    </View>
  );
}

function BackupDetails(): ReactElement {
  const { t } = useTranslation();
  const { isExporting, startExport, notice } = useExport();
  return (
    <>
      <Button
        label={t('review.steps.backup.action')}
        variant="tonal"
        isSmall
        isBusy={isExporting}
        onPress={startExport}
      />
      {notice}
    </>
  );
}

export function StepDetails({ step }: { step: StepKey }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (step === 'expiry') return <ExpiryDetails />;
  if (step === 'batteries') return <BatteryDetails />;
  if (step === 'backup') return <BackupDetails />;
  if (step === 'season') return null;

  const actions = {
    household: () =>
      navigation.navigate('EditAnswer', { question: 'household' }),
    contacts: () => navigation.navigate('Contacts'),
  };
  return (
    <Button
      label={t(`review.steps.${step}.action`)}
      variant="tonal"
      isSmall
      onPress={actions[step]}
    />
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  textButton: { marginVertical: -10 },
});
