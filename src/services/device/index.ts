import type { Adapters } from '@/services/adapters';

import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { callMedia } from './callMedia';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { contactPicker } from './contactPicker';
import { credentialStorage } from './credentialStorage';
import { datePicker } from './datePicker';
import { files } from './files';
import { localNotifications } from './localNotifications';
import { pushGateway } from './pushGateway';
import { systemUi } from './systemUi';
import { webBrowser } from './webBrowser';

export function createDeviceAdapters(): Adapters {
  return {
    biometrics,
    calendar,
    callMedia,
    camera,
    connectivity,
    contactPicker,
    credentialStorage,
    datePicker,
    files,
    localNotifications,
    pushGateway,
    systemUi,
    webBrowser,
  };
}
