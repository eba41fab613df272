import type {
  ClipPlayer,
  ClipSource,
  PlaybackResult,
} from '@/services/ClipPlayer';

import type { FakeVoiceFileStore } from './FakeVoiceFileStore';

/** Starts `source`, calls `onEnd` at its end, and returns a function that stops it. */
type AudioOutput = (
  source: ClipSource,
  onEnd: (result: PlaybackResult) => void
) => () => void;

const SILENT_ASSET_DURATION_MS = 30_000;
const SILENT_FILE_DURATION_MS = 5000;

const playSilence: AudioOutput = (source, onEnd) => {
  const durationMs =
    'assetId' in source ? SILENT_ASSET_DURATION_MS : SILENT_FILE_DURATION_MS;
  const timer = setTimeout(onEnd, durationMs, 'ended');
  return () => clearTimeout(timer);
};

export class FakeClipPlayer implements ClipPlayer {
  /** Every clip that started, in order. */
  readonly calls: ClipSource[] = [];
  isFailing = false;
  startOutput = playSilence;
  private endClip: ((result: PlaybackResult) => void) | null = null;
  private stopEffectOutput: (() => void) | null = null;

  constructor(
    private readonly fileStore: FakeVoiceFileStore,
    private readonly isAlarmPlaying: () => boolean
  ) {}

  get isPlaying(): boolean {
    return this.endClip !== null;
  }

  get isEffectPlaying(): boolean {
    return this.stopEffectOutput !== null;
  }

  async play(
    source: ClipSource,
    onStart?: () => void
  ): Promise<PlaybackResult> {
    this.endClip?.('cancelled');
    if (this.isAlarmPlaying()) return 'blocked';
    const isMissing =
      'fileName' in source && !(source.fileName in this.fileStore.getFiles());
    if (isMissing) return 'missing';
    if (this.isFailing) return 'failed';
    this.calls.push(source);
    return new Promise(resolve => {
      const stopOutput = this.startOutput(source, result =>
        this.endClip?.(result)
      );
      this.endClip = result => {
        this.endClip = null;
        stopOutput();
        resolve(result);
      };
      onStart?.();
    });
  }

  playEffect(assetId: number): void {
    if (this.isEffectPlaying || this.isFailing || this.isAlarmPlaying()) return;
    this.stopEffectOutput = this.startOutput({ assetId }, () =>
      this.stopEffect()
    );
  }

  stop(): void {
    this.endClip?.('cancelled');
    this.stopEffect();
  }

  /** Simulates a call, the alarm or a move to the background. */
  interrupt(): void {
    this.endClip?.('ended');
    this.stopEffect();
  }

  private stopEffect(): void {
    this.stopEffectOutput?.();
    this.stopEffectOutput = null;
  }
}
