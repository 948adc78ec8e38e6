import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera in a test file:
// jest.mock('expo-camera', () => jest.requireActual('@dev/testing/camera'));

export const mockCamera = {
  startup: 'ready' as 'ready' | 'pending' | 'error',
  takePictureAsync: jest.fn(),
};

beforeEach(() => {
  let pictureCount = 0;
  mockCamera.startup = 'ready';
  mockCamera.takePictureAsync.mockReset().mockImplementation(async () => {
    pictureCount += 1;
    const uri = `file:///cache/Camera/${pictureCount}.jpg`;
    return { uri, width: 3024, height: 4032, format: 'jpg' };
  });
});

export function CameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => mockCamera, []);
  useEffect(() => {
    if (mockCamera.startup === 'ready') onCameraReady();
    if (mockCamera.startup === 'error') onMountError({ message: 'The camera is in use' });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the native view reports once per mount
  }, []);
  return <View testID="cameraPreview" />;
}
