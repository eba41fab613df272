import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import type { Signals } from '../../hooks/useSignals';
import { LargeButton } from '../LargeButton';
import { AlarmHint } from './AlarmHint';

/** The footer of a screen whose alarm is sounding. */
export function AlarmControls({ signals }: { signals: Signals }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AlarmHint isVolumeRaised={signals.isVolumeRaised} />
      <LargeButton
        label={t('signals.stopAlarm')}
        icon="volume-off"
        variant="emergency"
        onPress={signals.stopAlarm}
      />
    </>
  );
}
