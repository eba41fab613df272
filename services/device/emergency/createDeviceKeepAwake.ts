import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../../KeepAwake';
import type { Logger } from '../../Logger';

export function createDeviceKeepAwake(logger: Logger): KeepAwake {
  return {
    activate: tag => {
      activateKeepAwakeAsync(tag).catch(error =>
        logger.logError(`activateKeepAwakeAsync failed for tag "${tag}"`, error)
      );
      return () => {
        deactivateKeepAwake(tag).catch(error =>
          logger.logError(`deactivateKeepAwake failed for tag "${tag}"`, error)
        );
      };
    },
  };
}
