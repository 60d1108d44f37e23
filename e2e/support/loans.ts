import { randomUUID } from 'node:crypto';

import type { DevServer, TestUser } from './DevServer';
import { createStaffClient, importCsv, requireData } from './staff';

/** Offers up to €3,000 at 12%, approved automatically below €1,500. */
export function importLoanOffer(server: DevServer): Promise<void> {
  return importCsv(
    server,
    'loan-offers',
    'currency,min_amount,limit,apr_percent,min_term_months,max_term_months,auto_approval_amount\nEUR,50,3000,12,3,24,1500',
  );
}

export async function createLoan(
  server: DevServer,
  user: TestUser,
  principalMinor: number,
): Promise<string> {
  const { id } = await requireData(
    server.createApiClient(user).POST('/loans', {
      params: { header: { 'Idempotency-Key': randomUUID() } },
      body: { currency: 'EUR', principalMinor, termMonths: 3, aprPercent: '12' },
    }),
  );
  return id;
}

export async function rejectLoan(server: DevServer, loanId: string, reason: string): Promise<void> {
  await requireData(
    createStaffClient(server).POST('/staff/loans/{loanId}/rejection', {
      params: { path: { loanId } },
      body: { reason },
    }),
  );
}
