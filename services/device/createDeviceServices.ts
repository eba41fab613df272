import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';

import { appStateLifecycle } from '../appStateLifecycle';
import type { Logger } from '../Logger';
import type { Services } from '../Services';
import { createDeviceAudioServices } from './audio/createDeviceAudioServices';
import { createDeviceBackupServices } from './backup/createDeviceBackupServices';
import { createDeviceFileSharer } from './createDeviceFileSharer';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceNotifier } from './createDeviceNotifier';
import { deviceViewCapturer } from './deviceViewCapturer';
import { createDeviceEmergencyServices } from './emergency/createDeviceEmergencyServices';

const logger: Logger = {
  // eslint-disable-next-line no-console -- the system log is the only log sink
  logError: (message, error) => console.error(message, error),
};

export function createDeviceServices(): Services {
  const localeProvider = {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
  return {
    ...createDeviceAudioServices(logger),
    ...createDeviceBackupServices(logger),
    ...createDeviceEmergencyServices(logger),
    appLifecycle: appStateLifecycle,
    clock: { getNow: () => new Date() },
    fileSharer: createDeviceFileSharer(),
    haptics: createDeviceHaptics(logger),
    localeProvider,
    logger,
    notifier: createDeviceNotifier(localeProvider),
    storage: AsyncStorage,
    systemSettings: {
      open: () => {
        Linking.openSettings().catch(error =>
          logger.logError('Linking.openSettings failed', error)
        );
      },
    },
    textSharer: {
      shareText: async message => {
        await Share.share({ message });
      },
    },
    viewCapturer: deviceViewCapturer,
  };
}
