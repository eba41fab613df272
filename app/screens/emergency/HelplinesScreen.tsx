import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { useListProps } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { CARD_GAP } from '@/constants/layout';
import { HELPLINE_TOPICS, POLICE_NUMBER } from '@/content/helplines';
import type { HelplineTopic } from '@/content/helplines';
import { useTranslation } from '@/hooks/useTranslation';

import { EmergencyHeader } from './components/EmergencyHeader';
import { HelplineRow } from './components/HelplineRow';
import { LargeButton } from './components/LargeButton';
import { useDialer } from './hooks/useDialer';

const TOPICS = Object.keys(HELPLINE_TOPICS) as HelplineTopic[];

export function HelplinesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listProps = useListProps();
  const { dialNumber, dialog } = useDialer();

  function renderTopic({ item: topic }: { item: HelplineTopic }): ReactElement {
    return (
      <View style={styles.topic}>
        <AppText role="heading" variant="subheading" style={styles.topicTitle}>
          {t(`helplines.topics.${topic}`)}
        </AppText>
        <ListCard>
          {HELPLINE_TOPICS[topic].map(id => (
            <HelplineRow key={id} helplineId={id} onDial={dialNumber} />
          ))}
        </ListCard>
        {topic !== 'mentalHealth' && (
          <Notice icon="dialpad" text={t('helplines.dialByHand')} />
        )}
      </View>
    );
  }

  const introduction = (
    <>
      <TiltedBand color="emergencyHeader" />
      <Card style={styles.introduction}>
        <LargeButton
          label={t('helplines.danger')}
          icon="police-badge"
          variant="destructive"
          onPress={() => dialNumber(POLICE_NUMBER)}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('helplines.history')}
        </AppText>
      </Card>
    </>
  );
  return (
    <Screen
      header={<EmergencyHeader title={t('helplines.title')} />}
      footer={
        <LargeButton
          label={t('helplines.exit')}
          icon="home"
          onPress={() =>
            navigation.navigate('Main', { screen: 'Home' }, { pop: true })
          }
        />
      }
    >
      <FlatList
        {...listProps}
        initialNumToRender={1}
        data={TOPICS}
        keyExtractor={topic => topic}
        renderItem={renderTopic}
        ListHeaderComponent={introduction}
      />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: CARD_GAP, padding: CARD_GAP, gap: 10 },
  topic: { marginTop: 18, gap: 8 },
  topicTitle: { marginHorizontal: 4 },
});
