import { Camera, CameraView } from 'expo-camera';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Logger } from '../../Logger';
import type { PermissionStatus } from '../../PermissionStatus';
import type { Torch, TorchProps } from '../../Torch';
import { toPermissionStatus } from '../toPermissionStatus';

export function createDeviceTorch(logger: Logger): Torch {
  async function callPermissionMethod(
    methodName: 'getCameraPermissionsAsync' | 'requestCameraPermissionsAsync'
  ): Promise<PermissionStatus> {
    try {
      return toPermissionStatus(await Camera[methodName]());
    } catch (error) {
      logger.logError(`Camera.${methodName} failed`, error);
      return 'denied';
    }
  }

  function TorchView({ isOn }: TorchProps): ReactElement {
    // An enableTorch value that is set before onCameraReady is lost.
    const [isCameraReady, setIsCameraReady] = useState(false);
    return (
      <CameraView
        facing="back"
        enableTorch={isCameraReady && isOn}
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={error =>
          logger.logError('CameraView failed to mount', error)
        }
        style={styles.camera}
      />
    );
  }

  return {
    getPermission: () => callPermissionMethod('getCameraPermissionsAsync'),
    requestPermission: () =>
      callPermissionMethod('requestCameraPermissionsAsync'),
    View: TorchView,
  };
}

const styles = StyleSheet.create({
  // The camera session needs a view of non-zero size.
  camera: { position: 'absolute', width: 2, height: 2 },
});
