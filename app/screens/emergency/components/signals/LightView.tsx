import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { LIGHT_SIGNAL_COLORS } from '@/constants/emergency';
import { CARD_GAP } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTranslation } from '@/hooks/useTranslation';

import { usePermission } from '../../hooks/usePermission';
import type { Signals } from '../../hooks/useSignals';
import { LargeButton } from '../LargeButton';
import { AlarmHint } from './AlarmHint';
import { LightControls } from './LightControls';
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
  const [isFlashing, setIsFlashing] = useState(true);
  const title = t(isFlashing ? 'signals.flashing' : 'signals.steady');
  const isScreenOnly = status !== null && status !== 'granted';
  useAnnouncement(title);
  useHardwareBack(signals.stopLight);
  useEffect(() => {
    if (status === 'undetermined') requestPermission();
  }, [requestPermission, status]);

  return (
    <Screen
      header={<StatusBarInset backgroundColor={LIGHT_SIGNAL_COLORS.off} />}
      footer={
        <LightControls
          signals={signals}
          canStartAlarm={canStartAlarm}
          isFlashing={isFlashing}
          onToggleMode={() => setIsFlashing(!isFlashing)}
        />
      }
    >
      <LightSurface
        isFlashing={isFlashing}
        canUseTorch={status === 'granted'}
      />
      <ScrollContent contentContainerStyle={styles.content}>
        <Card tone="neutral" style={styles.card}>
          <AppText
            role="heading"
            variant="subheading"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('signals.lightHint')}
          </AppText>
          {signals.isAlarmOn && (
            <AlarmHint isVolumeRaised={signals.isVolumeRaised} />
          )}
          {isScreenOnly && (
            <AppText
              variant="captionBold"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('signals.screenOnly')}
            </AppText>
          )}
          {status === 'denied' && (
            <LargeButton
              label={t('common.openSettings')}
              variant="surface"
              onPress={() => systemSettings.open()}
              style={styles.settingsButton}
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
  settingsButton: { marginTop: 4 },
});
