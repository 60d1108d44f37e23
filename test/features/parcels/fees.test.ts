import { estimateFeeMinor, parseWeightGrams } from '@/features/parcels/fees';

const tariff = { country: 'DE', baseFeeMinor: 10_50, feePerKgMinor: 9_99 };

test.each([
  [1, 11_50],
  [100, 11_50],
  [101, 12_50],
  [1000, 20_49],
  [1400, 24_49],
  [70_000, 709_80],
])('estimates %d g at %d cents', (weightGrams, expectedMinor) => {
  expect(estimateFeeMinor(tariff, weightGrams)).toBe(expectedMinor);
});

test.each([
  ['1.1', 'kg', 1100],
  ['1,4', 'kg', 1400],
  ['.5', 'kg', 500],
  ['70', 'kg', 70_000],
  ['3', 'lb', 1361],
] as const)('parses %s %s as %d g', (text, unit, expectedGrams) => {
  expect(parseWeightGrams(text, unit)).toBe(expectedGrams);
});

test.each(['', '.', '0', '-1', '1e1', '1.2.3', '70.001'])('rejects the weight "%s"', (text) => {
  expect(parseWeightGrams(text, 'kg')).toBeUndefined();
});
