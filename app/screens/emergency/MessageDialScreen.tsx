import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { RowContent } from '@/components/RowContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { Tag } from '@/components/Tag';
import { MESSAGE_DIAL_NUMBER } from '@/content/helplines';
import { useAppStore } from '@/contexts/StoreContext';
import { isPracticeDay } from '@/domain/messageDial';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useTranslation } from '@/hooks/useTranslation';

import { DialSteps } from './components/DialSteps';
import { EmergencyHeader } from './components/EmergencyHeader';
import { LargeButton } from './components/LargeButton';
import { useDialer } from './hooks/useDialer';

const PRACTICE_KEYS = ['monthly', 'january', 'september'] as const;

export function MessageDialScreen(): ReactElement {
  const { t } = useTranslation();
  const { dialNumber, dialog } = useDialer();
  const contacts = useAppStore(state => state.tables.contacts);
  const today = useAppStore(state => state.today);
  return (
    <Screen
      header={
        <EmergencyHeader
          title={t('messageDial.title')}
          subtitle={t('messageDial.subtitle')}
        />
      }
      footer={
        <LargeButton
          label={t('messageDial.call')}
          icon="phone"
          variant="emergency"
          onPress={() => dialNumber(MESSAGE_DIAL_NUMBER)}
        />
      }
    >
      <ScrollContent>
        <TiltedBand color="emergencyHeader" />
        <DialSteps mode="record" />
        <DialSteps mode="play" />
        <Deferred>
          {contacts.length > 0 && (
            <Card style={styles.card}>
              <RowContent
                icon="account-multiple"
                title={t('messageDial.familyNumbers')}
              />
              {contacts.map(({ id, name, phone }) => (
                <View key={id} style={styles.contact}>
                  <AppText style={styles.name}>{name}</AppText>
                  <AppText variant="subheading" selectable>
                    {formatPhoneNumber(phone)}
                  </AppText>
                </View>
              ))}
            </Card>
          )}
          <Card style={styles.card}>
            <RowContent
              icon="calendar-check"
              title={t('messageDial.practice.title')}
              description={t('messageDial.practice.description')}
            />
            {isPracticeDay(today) && (
              <Tag
                label={t('messageDial.practice.today')}
                icon="check"
                tone="green"
              />
            )}
            {PRACTICE_KEYS.map(key => (
              <AppText key={key} variant="label">
                {t(`messageDial.practice.${key}`)}
              </AppText>
            ))}
          </Card>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('messageDial.source')}
          </AppText>
        </Deferred>
      </ScrollContent>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  contact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1 },
});
