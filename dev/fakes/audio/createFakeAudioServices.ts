import type { AudioServices } from '@/services/AudioServices';

import type { ActivityLog } from '../ActivityLog';
import type { StorageBackend } from '../FakeStorage';
import { FakeAlarm } from './FakeAlarm';
import { FakeVoiceFileStore } from './FakeVoiceFileStore';

export interface FakeAudioServices extends AudioServices {
  alarm: FakeAlarm;
  voiceFileStore: FakeVoiceFileStore;
}

export function createFakeAudioServices(
  _activityLog: ActivityLog,
  backend: StorageBackend
): FakeAudioServices {
  return {
    alarm: new FakeAlarm(),
    voiceFileStore: new FakeVoiceFileStore(backend),
  };
}
