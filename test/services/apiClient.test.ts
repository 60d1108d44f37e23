import { callApi } from '@/services/api';

import { createProblemResponse, signIn, stubServer } from '../support/fixtures';

const fetchWallet = () => callApi((api) => api.GET('/wallet'));

afterEach(() => jest.useRealTimers());

test('sends the session token', async () => {
  await signIn();
  const requests = stubServer(() => Response.json({}));

  await fetchWallet();

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer session-token');
});

test('throws the code of a problem response', async () => {
  stubServer(() => createProblemResponse(429, 'rate_limited'));

  await expect(fetchWallet()).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
});

test('reports a proxy’s error page as an unavailable service', async () => {
  stubServer(() => new Response('<html>Bad gateway</html>', { status: 502 }));

  await expect(fetchWallet()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('times out after 15 s', async () => {
  jest.useFakeTimers();
  stubServer(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const result = fetchWallet().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'request_timeout' });
});
