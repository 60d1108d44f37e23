import { createHash, generateKeyPairSync, verify } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { type PaymentOrder, submitPayment } from '@/features/payments/submitPayment';

import { createProblemResponse, PIN, stubServer, transaction } from '../../support/fixtures';

const order: PaymentOrder = {
  title: 'Exchange',
  total: { currency: 'EUR', amountMinor: 3000 },
  sendRequest: (api, header) =>
    api.POST('/exchanges', { params: { header }, body: { quoteId: 'q1' } }),
};

const readStoredPayment = () => AsyncStorage.getItem('tidewire.pendingPayment');

test('stores the idempotency key before sending', async () => {
  let storedPayment: string | null = null;
  const requests = stubServer(async () => {
    storedPayment = await readStoredPayment();
    return Response.json(transaction);
  });

  await submitPayment(order, { pin: PIN });

  expect(storedPayment).toContain(requests[0]?.headers.get('Idempotency-Key'));
});

test('discards the key of a rejected payment', async () => {
  stubServer(() => createProblemResponse(422, 'insufficient_funds'));

  await expect(submitPayment(order, { pin: PIN })).rejects.toThrow('insufficient_funds');

  expect(await readStoredPayment()).toBeNull();
});

test.each([
  [500, 'internal_error'],
  [408, 'request_timeout'],
])('treats status %i as an unknown result', async (status, code) => {
  stubServer(() => createProblemResponse(status, code));

  expect(await submitPayment(order, { pin: PIN })).toMatchObject({ status: 'unknown' });
});

test('sends one request for two simultaneous submissions', async () => {
  const requests = stubServer(() => Response.json(transaction));

  await Promise.allSettled([
    submitPayment(order, { pin: PIN }),
    submitPayment(order, { pin: PIN }),
  ]);

  expect(requests).toHaveLength(1);
});

test('refuses a payment while the result of an earlier one is unknown', async () => {
  stubServer(() => createProblemResponse(500, 'internal_error'));
  await submitPayment(order, { pin: PIN });

  await expect(submitPayment(order, { pin: PIN })).rejects.toThrow('payment_in_progress');
});

test('signs the method, path, key and body hash', async () => {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const secretKey = privateKey
    .export({ format: 'der', type: 'pkcs8' })
    .subarray(-32)
    .toString('hex');
  const requests = stubServer(() => Response.json(transaction));

  await submitPayment(order, { secretKey });

  const headers = requests[0]?.headers;
  const bodyHash = createHash('sha256').update('{"quoteId":"q1"}').digest('hex');
  const expectedMessage = `POST\n/exchanges\n${headers?.get('Idempotency-Key')}\n${bodyHash}`;
  const signature = Buffer.from(headers?.get('X-Payment-Signature') ?? '', 'hex');
  expect(verify(null, Buffer.from(expectedMessage), publicKey, signature)).toBe(true);
});
