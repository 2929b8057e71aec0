import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { enqueuePermissionRequest } from '../system/enqueuePermissionRequest';

import type { Camera, CameraPreviewProps } from './Camera';

function NativeCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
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

export const nativeCamera: Camera = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => (await enqueuePermissionRequest(ExpoCamera.requestCameraPermissionsAsync)).granted,
  Preview: NativeCameraPreview,
};
