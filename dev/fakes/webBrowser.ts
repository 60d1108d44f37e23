import type { WebBrowser } from '@/services/adapters/webBrowser';

/** Closes the form at once. */
export const fakeWebBrowser: WebBrowser = { openHostedForm: () => Promise.resolve() };
