import Constants from 'expo-constants';

import type { AppDependencies } from '@/features/shell';
import { createDeviceAdapters } from '@/services/device';

import { getDevServerUrl } from './serverUrl';

export function createPhoneDependencies(): AppDependencies {
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return { adapters: createDeviceAdapters(), serverUrl: getDevServerUrl(bundlerHost) };
}
