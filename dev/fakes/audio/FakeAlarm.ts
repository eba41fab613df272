import type { Alarm } from '@/services/Alarm';

export class FakeAlarm implements Alarm {
  isPlaying = false;
  canRaiseVolume = true;
  isStartFailing = false;

  async start(): Promise<{ isVolumeRaised: boolean }> {
    if (this.isStartFailing) throw new Error('Simulated alarm start failure');
    this.isPlaying = true;
    return { isVolumeRaised: this.canRaiseVolume };
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
  }
}
