import { appStateLifecycle } from '../../appStateLifecycle';
import type { AudioServices } from '../../AudioServices';
import type { Logger } from '../../Logger';
import { createAudioSession } from './createAudioSession';
import { createDeviceAlarm } from './createDeviceAlarm';
import { createDeviceClipPlayer } from './createDeviceClipPlayer';
import { createDeviceVoiceRecorder } from './createDeviceVoiceRecorder';
import { deviceVoiceFileStore } from './voiceFiles';

export function createDeviceAudioServices(logger: Logger): AudioServices {
  const session = createAudioSession(appStateLifecycle, logger);
  return {
    alarm: createDeviceAlarm(session, logger),
    clipPlayer: createDeviceClipPlayer(session, logger),
    voiceFileStore: deviceVoiceFileStore,
    voiceRecorder: createDeviceVoiceRecorder(session, logger),
  };
}
