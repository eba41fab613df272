import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type { Haptics } from '../Haptics';
import type { Logger } from '../Logger';

export function createDeviceHaptics(logger: Logger): Haptics {
  const logFailure = (error: unknown): void =>
    logger.logError('Haptic feedback failed', error);
  return {
    playImpact: () =>
      void impactAsync(ImpactFeedbackStyle.Light).catch(logFailure),
    playSuccess: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(
        logFailure
      ),
  };
}
