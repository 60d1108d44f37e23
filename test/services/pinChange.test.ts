import { unlockWithPin } from '@/features/lock/unlockWithPin';
import { ApiError } from '@/services/api';
import { runPinChange } from '@/services/session';

import { createProblemResponse, PIN, profile, signIn, stubServer } from '../support/fixtures';

const NEW_PIN = '802461';
const timeout = new ApiError('request_timeout', { detail: 'no response' });

function failPinChange(error: ApiError) {
  return expect(runPinChange(NEW_PIN, () => Promise.reject(error))).rejects.toBe(error);
}

beforeEach(signIn);

test('only the new PIN unlocks after a change', async () => {
  await runPinChange(NEW_PIN, () => Promise.resolve());

  expect(await unlockWithPin(PIN, 0)).toBe(false);
  expect(await unlockWithPin(NEW_PIN, 0)).toBe(true);
});

test('the previous PIN unlocks without a request after a rejected change', async () => {
  const requests = stubServer(() => Response.json(profile));

  await failPinChange(new ApiError('pin_incorrect', { detail: 'rejected', status: 403 }));

  expect(await unlockWithPin(PIN, 0)).toBe(true);
  expect(requests).toEqual([]);
});

test('the new PIN unlocks after a lost response if the server accepts it', async () => {
  stubServer(() => Response.json(profile));

  await failPinChange(timeout);

  expect(await unlockWithPin(NEW_PIN, 0)).toBe(true);
  expect(await unlockWithPin(PIN, 0)).toBe(false);
});

test('the new PIN does not unlock after a lost response if the server rejects it', async () => {
  stubServer(() => createProblemResponse(403, 'pin_incorrect'));

  await failPinChange(timeout);

  expect(await unlockWithPin(NEW_PIN, 0)).toBe(false);
});
