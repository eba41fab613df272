import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { KeepAwakeTag } from '@/services/KeepAwake';

export interface Signals {
  isLightOn: boolean;
  isAlarmOn: boolean;
  /** False when the user has to turn the volume up herself. */
  isVolumeRaised: boolean;
  startLight: () => void;
  stopLight: () => void;
  startAlarm: () => void;
  stopAlarm: () => void;
  /** A stable function. */
  stopAll: () => void;
}

function useKeepAwake(tag: KeepAwakeTag, isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(
    () => (isActive ? keepAwake.activate(tag) : undefined),
    [isActive, keepAwake, tag]
  );
}

/** Owns the light and the alarm. Both stop when the screen, which shows Stop, loses focus. */
export function useSignals(): Signals {
  const { t } = useTranslation();
  const { alarm, logger } = useServices();
  const showSnackbar = useShowSnackbar();
  const [isLightOn, setIsLightOn] = useState(false);
  const [isAlarmOn, setIsAlarmOn] = useState(false);
  const [isVolumeRaised, setIsVolumeRaised] = useState(true);
  // Identifies the current run, so that the result of a stopped one is ignored.
  const alarmRun = useRef<Promise<unknown> | null>(null);
  useKeepAwake('light', isLightOn);
  useKeepAwake('alarm', isAlarmOn);

  const stopLight = useCallback(() => setIsLightOn(false), []);
  const stopAlarm = useCallback(() => {
    if (!alarmRun.current) return;
    alarmRun.current = null;
    setIsAlarmOn(false);
    alarm.stop().catch(error => logger.logError('Alarm.stop failed', error));
  }, [alarm, logger]);
  const stopAll = useCallback(() => {
    stopLight();
    stopAlarm();
  }, [stopAlarm, stopLight]);
  useFocusEffect(useCallback(() => stopAll, [stopAll]));

  function startAlarm(): void {
    if (alarmRun.current) return;
    const run = alarm.start();
    alarmRun.current = run;
    setIsAlarmOn(true);
    setIsVolumeRaised(true);
    run.then(
      result => {
        if (alarmRun.current === run) setIsVolumeRaised(result.isVolumeRaised);
      },
      error => {
        logger.logError('Alarm.start failed', error);
        if (alarmRun.current !== run) return;
        stopAlarm();
        showSnackbar({ text: t('signals.alarmFailed') });
      }
    );
  }

  return {
    isLightOn,
    isAlarmOn,
    isVolumeRaised,
    startLight: () => setIsLightOn(true),
    stopLight,
    startAlarm,
    stopAlarm,
    stopAll,
  };
}
