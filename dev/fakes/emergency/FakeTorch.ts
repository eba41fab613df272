import { useEffect } from 'react';

import type { PermissionStatus } from '@/services/PermissionStatus';
import type { Torch, TorchProps } from '@/services/Torch';

import type { ActivityLog } from '../ActivityLog';

export class FakeTorch implements Torch {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the prompt. */
  promptResult: PermissionStatus = 'granted';
  isOn = false;
  mountCount = 0;
  readonly View: Torch['View'];

  constructor(private readonly activityLog: ActivityLog) {
    const recordMount = (): void => {
      this.mountCount += 1;
      activityLog.report({
        title: 'Torch',
        detail: "The phone's torch follows the screen.",
      });
    };
    const setIsOn = (isOn: boolean): void => {
      this.isOn = isOn;
    };
    this.View = function FakeTorchView({ isOn }: TorchProps): null {
      useEffect(() => recordMount(), []);
      useEffect(() => {
        setIsOn(isOn);
        return () => setIsOn(false);
      }, [isOn]);
      return null;
    };
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
      this.activityLog.report({
        title: 'Camera permission prompt',
        detail: this.permission,
      });
    }
    return this.permission;
  }
}
