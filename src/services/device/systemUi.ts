import { randomUUID } from 'expo-crypto';
import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Linking, Platform, Share } from 'react-native';

import type { SystemUi } from '@/services/adapters/core';

const MAX_BLUR_INTENSITY = 1;

export const systemUi: SystemUi = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  openAppSettings: () => Linking.openSettings(),

  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  // Android blanks the preview through FLAG_SECURE, which also blocks screenshots. The library sets
  // it once per key, so a recreated activity needs a new key.
  hideAppSwitcherPreview: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(randomUUID()),
};
