import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { createDeviceTorch } from '../createDeviceTorch';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: 'CameraView',
}));

const logError = jest.fn();
const torch = createDeviceTorch({ logError });

beforeEach(() => jest.resetAllMocks());

it('mounts a back-facing camera of non-zero size', () => {
  render(<torch.View isOn />);

  const { width, height } = StyleSheet.flatten(screen.root.props.style);
  expect(screen.root).toHaveProp('facing', 'back');
  expect(width * height).toBeGreaterThan(0);
});

it('enables the torch only after onCameraReady', () => {
  render(<torch.View isOn />);
  expect(screen.root).toHaveProp('enableTorch', false);

  fireEvent(screen.root, 'cameraReady');

  expect(screen.root).toHaveProp('enableTorch', true);
});

it('toggles the torch without waiting for the camera again', () => {
  render(<torch.View isOn />);
  fireEvent(screen.root, 'cameraReady');

  screen.rerender(<torch.View isOn={false} />);
  expect(screen.root).toHaveProp('enableTorch', false);
  screen.rerender(<torch.View isOn />);
  expect(screen.root).toHaveProp('enableTorch', true);
});

it('logs a mount error', () => {
  render(<torch.View isOn />);

  fireEvent(screen.root, 'mountError', { message: 'Camera in use' });

  expect(logError).toHaveBeenCalledTimes(1);
});

it('reads the permission without a prompt', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: true } as never);

  expect(await torch.getPermission()).toBe('undetermined');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a failed prompt as denied', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockRejectedValue(new Error());

  expect(await torch.requestPermission()).toBe('denied');
});
