import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** One secret string in the device's keychain. */
export interface CredentialStorage {
  readCredentials(): Promise<string | null>;
  writeCredentials(credentials: string): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export type DeviceKeyResult =
  | { status: 'success'; secretKey: string }
  /** The scan did not match, and another may follow. */
  | { status: 'failed' }
  /** The user closed the prompt, or the system locked biometrics out. */
  | { status: 'cancelled' }
  /** The set of enrolled fingerprints changed, which destroyed the key. */
  | { status: 'invalidated' };

export type BiometricMethod = 'fingerprint' | 'faceId';

/** A secret key that can be read only after a biometric check. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  getMethod(): Promise<BiometricMethod>;
  /** Resolves to false if the user does not pass the prompt. */
  storeDeviceKey(secretKey: string, prompt: string): Promise<boolean>;
  readDeviceKey(prompt: string): Promise<DeviceKeyResult>;
  deleteDeviceKey(): Promise<void>;
}

export interface Connectivity {
  watchReachability(probeUrl: string, onChange: (isOnline: boolean) => void): Unsubscribe;
  refreshReachability(): void;
}

export type ContactPickerResult =
  { status: 'picked'; phoneNumbers: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ContactPicker {
  pickContact(): Promise<ContactPickerResult>;
}

export type CameraPreviewProps = { isTorchOn: boolean; onScan: (text: string) => void };

export interface Camera {
  /** Resolves to whether access is granted, without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface SystemUi {
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  hideAppSwitcherPreview(): Promise<void>;
  /** Sets the colour scheme of keyboards, pickers and system sheets. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
