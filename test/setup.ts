import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { startLocalization } from '@/i18n';
import { provideAdapters } from '@/services/adapters';
import { configureApi } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { getAccessToken } from '@/store/sessionStore';
import { resetUserStores } from '@/store/userStores';

import { createFakeAdapters } from '../dev/fakes';
import { createFakeDevice, fakeDevice } from '../dev/fakes/fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => require('node:crypto'));

startLocalization();

beforeEach(async () => {
  Object.assign(fakeDevice, createFakeDevice());
  provideAdapters(createFakeAdapters());
  configureApi({
    serverUrl: 'http://127.0.0.1:1',
    getAccessToken,
    onUnauthenticated: jest.fn(),
    onUnreachable: jest.fn(),
  });
  resetUserStores();
  await AsyncStorage.clear();
});

afterEach(() => queryClient.clear());
