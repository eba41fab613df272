import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { LIGHT_SIGNAL_COLORS } from '@/constants/emergency';
import { CARD_GAP } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsCompact } from '@/hooks/useLayoutMode';

import { usePermission } from '../../hooks/usePermission';
import type { Signals } from '../../hooks/useSignals';
import { LargeButton } from '../LargeButton';
import { AlarmControls } from './AlarmControls';
import { LightSurface } from './LightSurface';

interface LightViewProps {
  signals: Signals;
  canStartAlarm: boolean;
}

/** Replaces a screen's content while the light is on. */
export function LightView({
  signals,
  canStartAlarm,
}: LightViewProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings, torch } = useServices();
  const { status, requestPermission } = usePermission(torch);
  const isCompact = useIsCompact();
  const [isFlashing, setIsFlashing] = useState(true);
  const title = t(isFlashing ? 'signals.flashing' : 'signals.steady');
  const isScreenOnly = status !== null && status !== 'granted';
  useAnnouncement(title);
  useHardwareBack(signals.stopLight);
  useEffect(() => {
    if (status === 'undetermined') requestPermission();
  }, [requestPermission, status]);

  const footer = (
    <>
      <View style={styles.options}>
        <LargeButton
          label={t(isFlashing ? 'signals.useSteady' : 'signals.useFlashing')}
          icon={isFlashing ? 'lightbulb-on' : 'flash'}
          variant="tonal"
          isSmall={isCompact}
          onPress={() => setIsFlashing(!isFlashing)}
          style={styles.option}
        />
        {canStartAlarm && !signals.isAlarmOn && (
          <LargeButton
            label={t('signals.startAlarm')}
            icon="bullhorn"
            variant="tonal"
            isSmall={isCompact}
            onPress={signals.startAlarm}
            style={styles.option}
          />
        )}
      </View>
      {signals.isAlarmOn && <AlarmControls signals={signals} />}
      <LargeButton
        label={t('signals.stopLight')}
        icon="stop-circle"
        variant="emergency"
        onPress={signals.stopLight}
      />
    </>
  );
  return (
    <Screen
      header={<StatusBarInset backgroundColor={LIGHT_SIGNAL_COLORS.off} />}
      footer={footer}
    >
      <LightSurface
        isFlashing={isFlashing}
        canUseTorch={status === 'granted'}
      />
      <ScrollContent contentContainerStyle={styles.content}>
        <Card tone="neutral" style={styles.card}>
          <AppText role="heading" variant="subheading" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('signals.lightHint')}
          </AppText>
          {isScreenOnly && (
            <AppText variant="captionBold" isCentered>
              {t('signals.screenOnly')}
            </AppText>
          )}
          {status === 'denied' && (
            <Button
              label={t('common.openSettings')}
              variant="surface"
              isSmall
              onPress={() => systemSettings.open()}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: CARD_GAP },
  card: { gap: 4, paddingVertical: 12 },
  options: { flexDirection: 'row', gap: 8, paddingTop: 4 },
  option: { flex: 1 },
});
