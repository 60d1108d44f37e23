import type { Profile, Transaction } from '@/services/api';
import { startSession } from '@/services/session';

export const PIN = '246810';

export const profile: Profile = {
  id: '01940000-0000-7000-8000-000000000001',
  displayName: 'Maya Santos',
  handle: 'maya',
  homeCountry: 'DE',
  timeZone: 'Europe/Berlin',
  language: 'en',
  displayCurrency: 'EUR',
  createdAt: '2027-01-01T00:00:00Z',
};

export const transaction: Transaction = {
  id: '01940000-0000-7000-8000-000000000002',
  type: 'transfer_out',
  status: 'completed',
  direction: 'debit',
  currency: 'EUR',
  amountMinor: 3000,
  feeMinor: 0,
  totalMinor: 3000,
  reference: 'TW-7K2M-94QD',
  createdAt: '2027-01-08T09:41:00Z',
};

export function signIn() {
  return startSession('session-token', profile, PIN);
}

/** Answers every request with `handleRequest`, and returns the list of requests received. */
export function stubServer(handleRequest: (request: Request) => Response | Promise<Response>) {
  const requests: Request[] = [];
  globalThis.fetch = async (request) => {
    requests.push(request as Request);
    return handleRequest(request as Request);
  };
  return requests;
}

export function createProblemResponse(status: number, code: string) {
  return Response.json({ title: 'Problem', status, code, detail: code }, { status });
}
