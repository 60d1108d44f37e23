import { calculateMaxSourceMinor } from '@/features/transfers/calculateMaxSourceMinor';

test.each([
  [10_000, '0', 10_000],
  [10_000, '0.4', 9960],
  [10_040, '0.4', 10_000],
  [10_039, '0.4', 9999],
  [10_200, '2', 10_000],
  [1, '0.4', 0],
  [9_036_000_000_000, '0.400000', 9_000_000_000_000],
])('a balance of %d with a fee of %s percent covers %d', (balanceMinor, feePercent, expected) => {
  expect(calculateMaxSourceMinor(balanceMinor, feePercent)).toBe(expected);
});
