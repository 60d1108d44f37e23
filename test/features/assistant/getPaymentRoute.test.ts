import { getPaymentRoute } from '@/features/assistant/reminders/presentation';

const bill = {
  kind: 'bill_due',
  title: 'Electricity',
  date: '2027-01-11',
  billerId: '1',
  savedBillerId: '2',
  amount: { currency: 'PHP', amountMinor: 2450_00 },
} as const;

test('fills in the amount of a bill in the biller’s currency', () => {
  expect(getPaymentRoute(bill, 'PHP')).toBe('/bills/1?savedBillerId=2&amountMinor=245000');
});

test('omits an amount in another currency', () => {
  expect(getPaymentRoute(bill, 'EUR')).toBe('/bills/1?savedBillerId=2');
});
