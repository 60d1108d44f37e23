import { openAuthSessionAsync } from 'expo-web-browser';

import type { WebBrowser } from '@/services/adapters/webBrowser';

export const webBrowser: WebBrowser = {
  // The result is not used: on Android, a dismissal can be reported although the redirect happened.
  async openHostedForm(formUrl, returnUrl) {
    // An ephemeral session shares no cookies with Safari, so iOS shows no "wants to sign in" alert.
    await openAuthSessionAsync(formUrl, returnUrl, { preferEphemeralSession: true });
  },
};
