import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { GUTTER } from '@/constants/layout';
import { FIRE_AND_AMBULANCE_NUMBER, POLICE_NUMBER } from '@/content/helplines';
import { useShareText } from '@/hooks/useShareText';
import { useTranslation } from '@/hooks/useTranslation';

import { ActionTile } from './components/ActionTile';
import { EmergencyHeader } from './components/EmergencyHeader';
import { EmergencyLinks } from './components/EmergencyLinks';
import { LocationCard } from './components/LocationCard';
import { MessagePanel } from './components/message/MessagePanel';
import { AlarmControls } from './components/signals/AlarmControls';
import { LightView } from './components/signals/LightView';
import { StatusTile } from './components/StatusTile';
import { TileRow } from './components/TileRow';
import { useDialer } from './hooks/useDialer';
import { useMessaging } from './hooks/useMessaging';
import { useSignals } from './hooks/useSignals';

const CALLS = [
  { key: 'police', phone: POLICE_NUMBER, icon: 'police-badge' },
  { key: 'fire', phone: FIRE_AND_AMBULANCE_NUMBER, icon: 'ambulance' },
] as const;

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShareText();
  const { dialNumber, dialog } = useDialer();
  // The composer, the share sheet and the phone app cover Stop, so each stops the signals.
  const signals = useSignals();
  const { tracker, flow } = useMessaging(signals.stopAll);

  function startCall(phone: string): void {
    signals.stopAll();
    // A composer must not open over the call.
    flow.cancelWait();
    dialNumber(phone);
  }

  function shareMessage(text: string): void {
    signals.stopAll();
    shareText(text);
  }

  if (signals.isLightOn) return <LightView signals={signals} canStartAlarm />;
  const contactsButton = (
    <IconButton
      icon="account-multiple"
      label={t('contacts.title')}
      color="onHeader"
      onPress={() => navigation.navigate('Contacts')}
      style={styles.contactsButton}
    />
  );
  return (
    <Screen
      header={
        <EmergencyHeader title={t('emergency.title')} action={contactsButton} />
      }
      footer={signals.isAlarmOn && <AlarmControls signals={signals} />}
    >
      <ScrollContent>
        <View style={styles.statusTiles}>
          <View style={styles.band}>
            <TiltedBand color="emergencyHeader" />
          </View>
          <TileRow>
            <StatusTile kind="safe" onPress={flow.start} />
            <StatusTile kind="help" onPress={flow.start} />
          </TileRow>
        </View>
        <TileRow>
          {CALLS.map(({ key, phone, icon }) => (
            <ActionTile
              key={key}
              variant="call"
              icon={icon}
              title={phone}
              caption={t(`emergency.${key}`)}
              label={t('emergency.callLabel', {
                phone,
                name: t(`emergency.${key}`),
              })}
              onPress={() => startCall(phone)}
            />
          ))}
        </TileRow>
        <MessagePanel flow={flow} onShare={shareMessage} />
        <TileRow>
          <ActionTile
            variant="signal"
            icon="flashlight"
            title={t('emergency.light.title')}
            caption={t('emergency.light.caption')}
            onPress={signals.startLight}
          />
          <ActionTile
            variant="signal"
            icon="bullhorn"
            title={t('emergency.alarm.title')}
            caption={t(
              `emergency.alarm.${signals.isAlarmOn ? 'sounding' : 'caption'}`
            )}
            onPress={signals.startAlarm}
          />
        </TileRow>
        <Deferred>
          <LocationCard tracker={tracker} />
          <EmergencyLinks />
        </Deferred>
      </ScrollContent>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusTiles: { paddingTop: 2 },
  band: { position: 'absolute', top: 32 },
  // The negative margins extend the target over the header's padding.
  contactsButton: {
    width: LARGE_TOUCH_SIZE,
    height: LARGE_TOUCH_SIZE,
    marginVertical: -8,
    marginRight: -GUTTER,
    paddingLeft: GUTTER,
  },
});
