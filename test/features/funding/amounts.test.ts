import fc from 'fast-check';

import { calculateFeeMinor } from '@/features/funding/amounts';

test.each([
  [200_00, '0.5', 1_00],
  [10_01, '0.5', 6],
  [1, '0.0001', 1],
  [12_340, '0', 0],
  [100_00, '0.07', 7],
  [9_999_999_999_999, '99.9999', 9_999_990_000_000],
])('the fee of %i minor units at %s%% is %i', (amountMinor, feePercent, expectedFeeMinor) => {
  expect(calculateFeeMinor(amountMinor, feePercent)).toBe(expectedFeeMinor);
});

test('splitting an amount never lowers the fee', () => {
  const amount = fc.integer({ min: 1, max: 5_000_000_000_000 });
  fc.assert(
    fc.property(amount, amount, (first, second) => {
      const splitFeeMinor = calculateFeeMinor(first, '0.75') + calculateFeeMinor(second, '0.75');
      expect(splitFeeMinor).toBeGreaterThanOrEqual(calculateFeeMinor(first + second, '0.75'));
    }),
    { seed: 1 },
  );
});
