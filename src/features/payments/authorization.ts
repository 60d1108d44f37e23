import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { type ApiClient, type ApiResult, callApi } from '@/services/api';

export type PaymentProof = { pin: string } | { secretKey: string };

/** Sends one request that needs the PIN or a signature. `header` goes into its `params`. */
export type AuthorizedRequest<Data> = (
  api: ApiClient,
  header: { 'Idempotency-Key': string },
) => Promise<ApiResult<Data>>;

async function signRequest(
  request: Request,
  idempotencyKey: string,
  secretKey: string,
): Promise<string> {
  const bodyHash = bytesToHex(sha256(utf8ToBytes(await request.clone().text())));
  const message = [request.method, new URL(request.url).pathname, idempotencyKey, bodyHash].join(
    '\n',
  );
  return bytesToHex(ed25519.sign(utf8ToBytes(message), hexToBytes(secretKey)));
}

export function sendAuthorizedRequest<Data>(
  sendRequest: AuthorizedRequest<Data>,
  idempotencyKey: string,
  proof: PaymentProof,
): Promise<Data> {
  async function createHeaders(request: Request): Promise<Record<string, string>> {
    if ('pin' in proof) return { 'X-Payment-Pin': proof.pin };
    return { 'X-Payment-Signature': await signRequest(request, idempotencyKey, proof.secretKey) };
  }
  return callApi((api) => sendRequest(api, { 'Idempotency-Key': idempotencyKey }), {
    createHeaders,
  });
}
