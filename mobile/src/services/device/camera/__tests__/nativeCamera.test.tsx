import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { nativeCamera } from '../nativeCamera';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///still.jpg' }) }));
      return <View testID="camera" {...props} />;
    },
  };
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeCamera.getPermission()).toBe(expectedPermission);
});

it("returns the still's URI", async () => {
  const ref = createRef();
  render(<nativeCamera.Preview ref={ref} />);

  expect(await ref.current.takePicture()).toBe('file:///still.jpg');
});

it('enables the torch', () => {
  render(<nativeCamera.Preview isTorchOn />);

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});
