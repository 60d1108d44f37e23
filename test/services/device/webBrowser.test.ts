import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { webBrowser } from '@/services/device/webBrowser';

jest.mock('expo-web-browser');

const FORM_URL = 'http://127.0.0.1:1/card-form';
const RETURN_URL = 'tidewire://card-form-return';

test('opens the form in a session that shares no cookies', async () => {
  await webBrowser.openHostedForm(FORM_URL, RETURN_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(FORM_URL, RETURN_URL, {
    preferEphemeralSession: true,
  });
});

test('resolves when the user closes the form', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: WebBrowserResultType.CANCEL });

  await expect(webBrowser.openHostedForm(FORM_URL, RETURN_URL)).resolves.toBeUndefined();
});

test('rejects on a device without a browser', async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValueOnce(new Error('no matching browser'));

  await expect(webBrowser.openHostedForm(FORM_URL, RETURN_URL)).rejects.toThrow(
    'no matching browser',
  );
});
