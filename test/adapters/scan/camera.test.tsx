import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/adapters/scan/camera';
import type { CameraHandle } from '@/interfaces/Camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/Camera/photo.jpg' });
    render = () => null;
  },
}));

function renderPreview(isTorchOn = false) {
  const props = {
    ref: createRef<CameraHandle>(),
    isTorchOn,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<camera.Preview {...props} />);
  return { ...props, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('converts the permission response %j to %s', async (response, expectedPermission) => {
  jest.mocked(ExpoCamera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test('returns the file of a captured photo', async () => {
  const { ref } = renderPreview();

  const photo = await ref.current?.takePhoto();

  expect(photo?.uri).toBe('file:///cache/Camera/photo.jpg');
});

test('switches the torch on', () => {
  const { cameraView } = renderPreview(true);

  expect(cameraView.props.enableTorch).toBe(true);
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
] as const)('reports %s through %s', (eventName, callbackName) => {
  const preview = renderPreview();

  fireEvent(preview.cameraView, eventName);

  expect(preview[callbackName]).toHaveBeenCalledTimes(1);
});
