import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import type { Signals } from '../../hooks/useSignals';
import { LargeButton } from '../LargeButton';

interface LightControlsProps {
  signals: Signals;
  canStartAlarm: boolean;
  isFlashing: boolean;
  onToggleMode: () => void;
}

/** Stop alarm has a different row from Sound alarm, so that a double tap cannot undo the start. */
export function LightControls({
  signals,
  canStartAlarm,
  isFlashing,
  onToggleMode,
}: LightControlsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { isAlarmOn } = signals;
  return (
    <>
      <View style={styles.row}>
        <LargeButton
          label={t(isFlashing ? 'signals.useSteady' : 'signals.useFlashing')}
          icon={isFlashing ? 'lightbulb-on' : 'flash'}
          variant="tonal"
          isSmall={isCompact}
          onPress={onToggleMode}
          style={styles.button}
        />
        {canStartAlarm && (
          <LargeButton
            label={t('signals.startAlarm')}
            icon="bullhorn"
            variant="tonal"
            isSmall={isCompact}
            disabled={isAlarmOn}
            onPress={signals.startAlarm}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.row}>
        <LargeButton
          label={t('signals.stopLight')}
          icon="flashlight-off"
          variant="emergency"
          isSmall={isCompact && isAlarmOn}
          onPress={signals.stopLight}
          style={styles.button}
        />
        {isAlarmOn && (
          <LargeButton
            label={t('signals.stopAlarm')}
            icon="volume-off"
            variant="emergency"
            isSmall={isCompact}
            onPress={signals.stopAlarm}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
