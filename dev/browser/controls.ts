import type { PushEvent } from '@/services/adapters/push';
import type { Language } from '@/services/api';

import type { FakeDevice } from '../fakes/fakeDevice';

export type BrowserControls = {
  fakeDevice: FakeDevice;
  firePushEvent: (event: PushEvent) => void;
  setLanguage: (language: Language | 'system') => void;
};

export type LaunchOptions = { serverUrl?: string; device?: Partial<FakeDevice> };

declare global {
  interface Window {
    /** Set by a test before the app loads. */
    tidewireLaunchOptions?: LaunchOptions;
    /** For tests and the browser console. */
    tidewireControls: BrowserControls;
  }
}
