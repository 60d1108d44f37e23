import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import { i18n } from '@/i18n';

/** Must equal TASK_NAME in modules/ongoing-call. */
const TASK_NAME = 'OngoingCall';

type OngoingCallModule = { startService(title: string): Promise<void> };

let callEnded = Promise.resolve();

// The service runs until this task resolves, and JavaScript timers keep running with it.
AppRegistry.registerHeadlessTask(TASK_NAME, () => () => callEnded);

/**
 * Starts the foreground service without which Android silences the microphone of a background app,
 * and returns the function that stops it. iOS has no such module: its audio background mode suffices.
 */
export function startOngoingCallService(): () => void {
  let stopService: () => void;
  callEnded = new Promise((resolve) => (stopService = resolve));
  requireOptionalNativeModule<OngoingCallModule>('OngoingCall')
    ?.startService(i18n.t('calls.ongoingCall'))
    .catch((error: unknown) => console.warn('foreground service not started', error));
  return () => stopService();
}
