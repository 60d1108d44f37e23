import { readServerUrl } from '@/config/serverUrl';
import { createDeviceAdapters } from '@/services/device';

import { registerApp } from './registerApp';

registerApp({ adapters: createDeviceAdapters(), serverUrl: readServerUrl() });
