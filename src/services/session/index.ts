export { getCredentials, restoreCredentials, updateCredentials } from './credentials';
export {
  disableBiometrics,
  enableBiometrics,
  replaceDeviceKey,
  unlockDeviceKey,
} from './deviceKey';
export { eraseLocalData, signOut, startSession } from './lifecycle';
export { reconcilePinChange, runPinChange } from './pinChange';
