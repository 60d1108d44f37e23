import * as Keychain from 'react-native-keychain';

import type { CredentialStorage } from '@/services/adapters/core';

const service = 'tidewire.credentials';

export const credentialStorage: CredentialStorage = {
  async readCredentials() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async writeCredentials(credentials) {
    const result = await Keychain.setGenericPassword('session', credentials, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`keychain write failed: service=${service}`);
  },

  async deleteCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
