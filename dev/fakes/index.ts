import type { Adapters } from '@/services/adapters';

import { fakeBiometrics } from './biometrics';
import { fakeCallMedia } from './callMedia';
import { fakeCamera } from './camera';
import { fakeDatePicker } from './datePicker';
import { createFakeFiles } from './files';
import { fakePushGateway } from './pushGateway';
import { fakeCalendar, fakeLocalNotifications } from './reminders';
import { fakeConnectivity, fakeContactPicker, fakeCredentialStorage, fakeSystemUi } from './system';
import { fakeWebBrowser } from './webBrowser';

/** Adapters that run in a browser and in Jest. */
export function createFakeAdapters(): Adapters {
  return {
    biometrics: fakeBiometrics,
    calendar: fakeCalendar,
    callMedia: fakeCallMedia,
    camera: fakeCamera,
    connectivity: fakeConnectivity,
    contactPicker: fakeContactPicker,
    credentialStorage: fakeCredentialStorage,
    datePicker: fakeDatePicker,
    files: createFakeFiles(),
    localNotifications: fakeLocalNotifications,
    pushGateway: fakePushGateway,
    systemUi: fakeSystemUi,
    webBrowser: fakeWebBrowser,
  };
}
