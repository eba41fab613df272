import type { Alarm } from './Alarm';
import type { VoiceFileStore } from './VoiceFileStore';

export interface AudioServices {
  alarm: Alarm;
  voiceFileStore: VoiceFileStore;
}
