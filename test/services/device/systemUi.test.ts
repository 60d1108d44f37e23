import * as ScreenCapture from 'expo-screen-capture';
import { Platform, Share } from 'react-native';

import { systemUi } from '@/services/device/systemUi';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('hides the app switcher preview with the platform’s own mechanism', async () => {
  await systemUi.hideAppSwitcherPreview();

  const expectedCall =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;
  expect(expectedCall).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('secures a recreated activity under a new key', async () => {
    await systemUi.hideAppSwitcherPreview();
    await systemUi.hideAppSwitcherPreview();

    const [firstKey, secondKey] = jest
      .mocked(ScreenCapture.preventScreenCaptureAsync)
      .mock.calls.flat();
    expect(secondKey).not.toBe(firstKey);
  });
}

test('resolves when the user closes the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(systemUi.shareText('text')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('E_UNABLE_TO_OPEN_DIALOG'));

  await expect(systemUi.shareText('text')).rejects.toThrow('E_UNABLE_TO_OPEN_DIALOG');
});
