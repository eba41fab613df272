import type { Alarm } from '@/services/Alarm';

export class FakeAlarm implements Alarm {
  isPlaying = false;
  canRaiseVolume = true;
  isStartFailing = false;

  constructor(private readonly onStart?: () => void) {}

  async start(): Promise<{ isVolumeRaised: boolean }> {
    if (this.isStartFailing) throw new Error('Simulated alarm start failure');
    this.onStart?.();
    this.isPlaying = true;
    return { isVolumeRaised: this.canRaiseVolume };
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
  }
}
