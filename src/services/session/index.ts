export { getCredentials, restoreCredentials, updateCredentials } from './credentials';
export { enableBiometrics, unlockDeviceKey } from './deviceKey';
export { eraseLocalData, signOut, startSession } from './lifecycle';
