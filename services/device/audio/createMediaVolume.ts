import { NativeModules, Platform } from 'react-native';

import type { Logger } from '../../Logger';

type VolumeManager = typeof import('react-native-volume-manager');

/** On iOS the module's slider is not connected to the system volume at once. */
const IOS_SLIDER_DELAY_MS = 150;
/** The time allowed for iOS to report a change of the system volume. */
const IOS_VOLUME_EVENT_DELAY_MS = 400;
const MIN_FULL_VOLUME = 0.99;

/** Every failure is logged; none is thrown. */
export interface MediaVolume {
  /** Resolves to whether the system reports full volume afterwards. */
  raise(): Promise<boolean>;
  restore(): Promise<void>;
}

function loadVolumeManager(logger: Logger): VolumeManager | null {
  try {
    // The package throws at import without these modules, and Metro reports
    // an error in a deferred import as fatal even inside a try block.
    if (
      !NativeModules.VolumeManager ||
      !NativeModules.VolumeManagerSilentListener
    )
      throw new Error('The VolumeManager native modules are not linked');
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import must follow the check above
    return require('react-native-volume-manager');
  } catch (error) {
    logger.logError('Loading react-native-volume-manager failed', error);
    return null;
  }
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Sets the volume to 1 and resolves to the system volume afterwards. */
async function setFullVolume(
  manager: VolumeManager,
  initialVolume: number
): Promise<number> {
  if (Platform.OS !== 'ios') {
    await manager.setVolume(1);
    return (await manager.getVolume()).volume;
  }
  // On iOS getVolume reads back the slider that setVolume assigns, even when
  // the system ignores it. Only the listener observes the system volume.
  let systemVolume = initialVolume;
  const subscription = manager.addVolumeListener(({ volume }) => {
    systemVolume = volume;
  });
  try {
    await manager.setVolume(1);
    await waitForDelay(IOS_VOLUME_EVENT_DELAY_MS);
    return systemVolume;
  } finally {
    subscription.remove();
  }
}

/**
 * Call this before setting the audio mode: loading the module switches iOS to
 * the ambient category, which the silent switch mutes.
 */
export function createMediaVolume(logger: Logger): MediaVolume {
  const manager = loadVolumeManager(logger);
  let previousVolume: number | null = null;
  let isRestored = false;

  return {
    raise: async () => {
      if (!manager) return false;
      try {
        if (Platform.OS === 'ios') await waitForDelay(IOS_SLIDER_DELAY_MS);
        const { volume } = await manager.getVolume();
        if (isRestored) return false;
        previousVolume = volume;
        return (await setFullVolume(manager, volume)) >= MIN_FULL_VOLUME;
      } catch (error) {
        logger.logError('Raising the media volume failed', error);
        return false;
      }
    },
    restore: async () => {
      isRestored = true;
      if (previousVolume === null) return;
      try {
        // Without showUI, iOS keeps hiding its volume indicator afterwards.
        await manager?.setVolume(previousVolume, { showUI: true });
      } catch (error) {
        logger.logError('Restoring the media volume failed', error);
      }
    },
  };
}
