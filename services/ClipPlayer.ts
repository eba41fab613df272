/** A bundled asset, or a file in the VoiceFileStore. */
export type ClipSource = { assetId: number } | { fileName: string };

export type PlaybackResult =
  /** It reached its end, or the system or the alarm interrupted it. */
  | 'ended'
  /** A later play() or stop() call ended it. */
  | 'cancelled'
  /** The alarm is playing. */
  | 'blocked'
  /** The VoiceFileStore has no such file. */
  | 'missing'
  /** The file cannot be decoded, or the output is unavailable. */
  | 'failed';

export interface ClipPlayer {
  /**
   * Replaces the current clip with `source`, and calls `onStart` when it
   * becomes audible. Resolves when playback is over; never rejects.
   */
  play(source: ClipSource, onStart?: () => void): Promise<PlaybackResult>;
  /** Mixes a quiet effect under the clip, unless an effect is already playing. */
  playEffect(assetId: number): void;
  /** Stops the clip and the effect, but never the alarm. */
  stop(): void;
}
