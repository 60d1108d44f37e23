import { formatReceiptText } from '@/features/transactions/describeReceipt';
import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';
import type { Transaction } from '@/services/api';

import { transaction } from '../../support/fixtures';

function formatReceipt(overrides: Partial<Transaction>): string {
  return formatReceiptText({ ...transaction, ...overrides }, i18n.t, createFormatter('en', i18n.t));
}

test('lists the amount, the fee and their sum', () => {
  expect(formatReceipt({ feeMinor: 12, totalMinor: 3012 })).toContain(
    'You sent: €30.00\nFee: €0.12\nTotal paid: €30.12',
  );
});

test('omits an amount that equals the total', () => {
  expect(formatReceipt({ feeMinor: 0 })).toContain(
    'Status: Completed\nFee: Free\nTotal paid: €30.00',
  );
});

test('shows a cancelled payment as cancelled, not as failed', () => {
  expect(formatReceipt({ status: 'failed', failureCode: 'provider_cancelled' })).toContain(
    'Status: Cancelled',
  );
});
