import type { Alarm } from './Alarm';
import type { ClipPlayer } from './ClipPlayer';
import type { VoiceFileStore } from './VoiceFileStore';
import type { VoiceRecorder } from './VoiceRecorder';

export interface AudioServices {
  alarm: Alarm;
  clipPlayer: ClipPlayer;
  voiceFileStore: VoiceFileStore;
  voiceRecorder: VoiceRecorder;
}
