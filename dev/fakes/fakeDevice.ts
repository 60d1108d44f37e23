import type { BiometricMethod, DeviceKeyResult } from '@/services/adapters/core';
import type { PushPermission } from '@/services/adapters/push';
import type { CalendarEvent, LocalNotification } from '@/services/adapters/reminders';

/** What the fake adapters answer and what they have recorded. Tests set and read its fields. */
export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice() {
  return {
    hasBiometrics: true,
    biometricMethod: 'fingerprint' as BiometricMethod,
    /** The results of the next fingerprint scans. Later scans succeed. */
    scanResults: [] as DeviceKeyResult['status'][],
    isCameraAllowed: true,
    isMicrophoneAllowed: true,
    callAudio: {
      isMicrophoneOpen: false,
      isMuted: false,
      isSpeakerOn: false,
      isRingtonePlaying: false,
      isRingbackPlaying: false,
    },
    systemDiallerNumbers: [] as string[],
    areContactsAllowed: true,
    contactPhoneNumbers: ['+49 171 3920012'],
    pushPermission: 'undetermined' as PushPermission,
    pushToken: '',
    isCalendarAllowed: true,
    calendarEvents: [] as CalendarEvent[],
    scheduledNotifications: [] as LocalNotification[],
    sharedTexts: [] as string[],
    settingsOpenCount: 0,
  };
}

export const fakeDevice = createFakeDevice();
