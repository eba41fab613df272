/** A recording in the VoiceFileStore that no row names yet. */
export interface Take {
  fileName: string;
  durationMs: number;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

/** Only the 'recorded' status leaves a file behind. */
export type RecordingResult =
  | { status: 'recorded'; take: Take }
  | { status: 'cancelled' | 'interrupted' | 'blocked' | 'failed' };

export interface Recording {
  /** Never rejects. */
  result: Promise<RecordingResult>;
  /** Ends the recording before the time limit and keeps it. */
  finish(): void;
  cancel(): void;
}

export interface VoiceRecorder {
  /** Shows the system prompt if necessary; resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Stops any clip, then records for at most `maxDurationMs`. */
  record(
    maxDurationMs: number,
    onProgress: (progress: RecordingProgress) => void
  ): Recording;
}
