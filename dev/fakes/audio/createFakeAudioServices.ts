import type { AudioServices } from '@/services/AudioServices';

import type { ActivityLog } from '../ActivityLog';
import type { StorageBackend } from '../FakeStorage';
import { FakeAlarm } from './FakeAlarm';
import { FakeClipPlayer } from './FakeClipPlayer';
import { FakeVoiceFileStore } from './FakeVoiceFileStore';
import { FakeVoiceRecorder } from './FakeVoiceRecorder';

export interface FakeAudioServices extends AudioServices {
  alarm: FakeAlarm;
  clipPlayer: FakeClipPlayer;
  voiceFileStore: FakeVoiceFileStore;
  voiceRecorder: FakeVoiceRecorder;
}

export function createFakeAudioServices(
  _activityLog: ActivityLog,
  backend: StorageBackend
): FakeAudioServices {
  const voiceFileStore = new FakeVoiceFileStore(backend);
  const isAlarmPlaying = (): boolean => alarm.isPlaying;
  const clipPlayer = new FakeClipPlayer(voiceFileStore, isAlarmPlaying);
  const voiceRecorder = new FakeVoiceRecorder(voiceFileStore, isAlarmPlaying);
  const alarm = new FakeAlarm(() => {
    clipPlayer.interrupt();
    voiceRecorder.interrupt();
  });
  return { alarm, clipPlayer, voiceFileStore, voiceRecorder };
}
