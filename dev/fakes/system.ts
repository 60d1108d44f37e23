import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  Connectivity,
  ContactPicker,
  CredentialStorage,
  SystemUi,
} from '@/services/adapters/core';

import { fakeDevice } from './fakeDevice';

const CREDENTIALS_KEY = 'fake.credentials';

export const fakeCredentialStorage: CredentialStorage = {
  readCredentials: () => AsyncStorage.getItem(CREDENTIALS_KEY),
  writeCredentials: (credentials) => AsyncStorage.setItem(CREDENTIALS_KEY, credentials),
  deleteCredentials: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};

export const fakeConnectivity: Connectivity = {
  watchReachability(_probeUrl, onChange) {
    onChange(true);
    return () => undefined;
  },
  refreshReachability: () => undefined,
};

export const fakeContactPicker: ContactPicker = {
  pickContact: () =>
    Promise.resolve(
      fakeDevice.areContactsAllowed
        ? { status: 'picked', phoneNumbers: fakeDevice.contactPhoneNumbers }
        : { status: 'denied' },
    ),
};

export const fakeSystemUi: SystemUi = {
  shareText(text) {
    fakeDevice.sharedTexts.push(text);
    return Promise.resolve();
  },
  openAppSettings() {
    fakeDevice.settingsOpenCount++;
    return Promise.resolve();
  },
  hideAppSwitcherPreview: () => Promise.resolve(),
  setAppearance: () => undefined,
};
