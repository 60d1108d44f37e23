import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from '@/services/device/camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));

test('reports a denied permission', async () => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

test('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<camera.Preview isTorchOn={false} onScan={onScan} />);

  (CameraView as unknown as jest.Mock).mock.lastCall[0].onBarcodeScanned({
    type: 'qr',
    data: 'code',
  });

  expect(onScan).toHaveBeenCalledWith('code');
});
