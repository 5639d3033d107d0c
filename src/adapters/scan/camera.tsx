import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { convertPermission } from '@/adapters/convertPermission';
import type { Camera, CameraPreviewProps } from '@/interfaces/Camera';

import { createTemporaryPhoto } from './createTemporaryPhoto';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePhoto requires a mounted CameraView');
      return createTemporaryPhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
