import Constants from 'expo-constants';

import type { AppDependencies } from '@/features/shell';
import { createDeviceAdapters } from '@/services/device';

import { fakePushGateway } from './fakes/pushGateway';
import { getDevServerUrl } from './serverUrl';

export function createPhoneDependencies(): AppDependencies {
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  const adapters = createDeviceAdapters();
  // Permission and taps stay real, because scheduled reminders need them.
  adapters.pushGateway = { ...adapters.pushGateway, register: fakePushGateway.register };
  return { adapters, serverUrl: getDevServerUrl(bundlerHost) };
}
