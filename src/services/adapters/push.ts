import type { Unsubscribe } from './core';

/** `undetermined` means that the system would show its prompt. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushEvent = {
  /** A push or a scheduled notification arrived while the app was open, or the user tapped either. */
  type: 'push' | 'scheduled' | 'tap';
  /** Unvalidated. The app's own notifications carry `kind` and `route`. */
  data: Record<string, unknown>;
  title?: string;
  text?: string;
};

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /**
   * Registers this device for pushes to the session of `token`. It rejects without a device token:
   * while offline, and always in an Android build without Firebase.
   */
  register(token: string): Promise<void>;
  /** Also reports a tap that preceded the call, such as the one that launched the app. */
  onReceive(callback: (event: PushEvent) => void): Unsubscribe;
}
