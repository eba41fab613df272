import type { ComponentType } from 'react';

import type { PermissionSource } from './PermissionSource';

export interface TorchProps {
  isOn: boolean;
}

/** The permission is the camera's. A missing torch cannot be detected. */
export interface Torch extends PermissionSource {
  /** Holds the camera while mounted. Mount it once and toggle `isOn`. */
  View: ComponentType<TorchProps>;
}
