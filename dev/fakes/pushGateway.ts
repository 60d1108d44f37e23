import { randomUUID } from 'expo-crypto';

import type { PushEvent, PushGateway } from '@/services/adapters/push';
import { callApi } from '@/services/api';

import { fakeDevice } from './fakeDevice';

let receiveEvent: ((event: PushEvent) => void) | undefined;
let earlierTap: PushEvent | undefined;

/** Acts as the operating system: reports that a notification arrived or was tapped. */
export function firePushEvent(event: PushEvent): void {
  if (receiveEvent) receiveEvent(event);
  else if (event.type === 'tap') earlierTap = event;
}

export const fakePushGateway: PushGateway = {
  getPermission: () => Promise.resolve(fakeDevice.pushPermission),

  requestPermission() {
    if (fakeDevice.pushPermission === 'undetermined') fakeDevice.pushPermission = 'granted';
    return Promise.resolve(fakeDevice.pushPermission);
  },

  async register(accessToken) {
    const body = { platform: 'ios', token: randomUUID() } as const;
    await callApi((api) => api.PUT('/notifications/push-token', { body }), { accessToken });
    fakeDevice.pushToken = body.token;
  },

  onReceive(callback) {
    receiveEvent = callback;
    if (earlierTap) callback(earlierTap);
    earlierTap = undefined;
    return () => (receiveEvent = undefined);
  },
};
