import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { systemUi } from '@/services/device/systemUi';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('hides the app switcher preview with the platform’s own mechanism', async () => {
  await systemUi.hideAppSwitcherPreview();

  const expectedCall =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;
  expect(expectedCall).toHaveBeenCalledTimes(1);
});
