export interface Alarm {
  /**
   * Stops any other sound and loops the alarm at full media volume.
   * `isVolumeRaised` is false when the system volume could not be raised.
   * Rejects only when playback cannot start.
   */
  start(): Promise<{ isVolumeRaised: boolean }>;
  /** Restores the previous volume. Safe during start() and when stopped. */
  stop(): Promise<void>;
}
