import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Signals } from '../../hooks/useSignals';
import { LargeButton } from '../LargeButton';

/** The footer of a screen whose alarm is sounding. */
export function AlarmControls({ signals }: { signals: Signals }): ReactElement {
  const { t } = useTranslation();
  const { isVolumeRaised } = signals;
  const hint = t(isVolumeRaised ? 'signals.alarmHint' : 'signals.raiseVolume');
  useAnnouncement(hint);
  return (
    <>
      <AppText
        role="status"
        variant="captionBold"
        color={isVolumeRaised ? 'onSurfaceVariant' : 'error'}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {hint}
      </AppText>
      <LargeButton
        label={t('signals.stopAlarm')}
        icon="stop-circle"
        variant="emergency"
        onPress={signals.stopAlarm}
      />
    </>
  );
}
