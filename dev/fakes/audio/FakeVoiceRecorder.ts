import type {
  Recording,
  RecordingProgress,
  RecordingResult,
  VoiceRecorder,
} from '@/services/VoiceRecorder';

import type { FakeVoiceFileStore } from './FakeVoiceFileStore';
import { createSampleAudioBase64 } from './sampleAudio';

const TICK_MS = 100;

type Status = RecordingResult['status'];

export class FakeVoiceRecorder implements VoiceRecorder {
  isPermissionGranted = true;
  /** The simulated input level oscillates up to this value. */
  peakLevel = 0.8;
  private endRecording: ((status: Status) => void) | null = null;

  constructor(
    private readonly fileStore: FakeVoiceFileStore,
    private readonly isAlarmPlaying: () => boolean
  ) {}

  get isRecording(): boolean {
    return this.endRecording !== null;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  record(
    maxDurationMs: number,
    onProgress: (progress: RecordingProgress) => void
  ): Recording {
    let elapsedMs = 0;
    const timer = setInterval(() => {
      elapsedMs += TICK_MS;
      const level = this.peakLevel * Math.abs(Math.sin(elapsedMs / 170));
      onProgress({ elapsedMs, level });
      if (elapsedMs >= maxDurationMs) this.endRecording?.('recorded');
    }, TICK_MS);
    const result = new Promise<RecordingResult>(resolve => {
      this.endRecording = status => {
        this.endRecording = null;
        clearInterval(timer);
        resolve(status === 'recorded' ? this.writeTake(elapsedMs) : { status });
      };
    });
    if (this.isAlarmPlaying()) this.endRecording?.('blocked');
    return {
      result,
      finish: () => this.endRecording?.('recorded'),
      cancel: () => this.endRecording?.('cancelled'),
    };
  }

  /** Simulates a call, the alarm or a move to the background. */
  interrupt(): void {
    this.endRecording?.('interrupted');
  }

  private writeTake(durationMs: number): Promise<RecordingResult> {
    return this.fileStore.writeBase64(createSampleAudioBase64(durationMs)).then(
      fileName => ({ status: 'recorded', take: { fileName, durationMs } }),
      () => ({ status: 'failed' })
    );
  }
}
