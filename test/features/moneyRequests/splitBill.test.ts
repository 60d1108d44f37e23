import fc from 'fast-check';

import { splitBill } from '@/features/moneyRequests/splitBill';

import { profile } from '../../support/fixtures';

function listShares(totalMinor: number, payerCount: number, isRequesterIncluded: boolean) {
  const payers = Array.from({ length: payerCount }, (_, index) => ({ ...profile, id: `${index}` }));
  const split = splitBill(totalMinor, { payers, isRequesterIncluded });
  return split && [split.requesterShareMinor, ...split.shares.map((share) => share.amountMinor)];
}

test('the requester bears the first extra cent', () => {
  expect(listShares(100_00, 2, true)).toEqual([33_34, 33_33, 33_33]);
});

test('the payers bear the extra cents when the requester has no share', () => {
  expect(listShares(1001, 3, false)).toEqual([0, 334, 334, 333]);
});

test('a total below one minor unit a person cannot be split', () => {
  expect(listShares(2, 2, true)).toBeUndefined();
});

test('shares add up to the total and differ by at most one minor unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 256, max: 1e13 }),
      fc.integer({ min: 1, max: 255 }),
      fc.boolean(),
      (totalMinor, payerCount, isRequesterIncluded) => {
        const shares =
          listShares(totalMinor, payerCount, isRequesterIncluded)?.slice(
            isRequesterIncluded ? 0 : 1,
          ) ?? [];

        expect(shares.reduce((sum, shareMinor) => sum + shareMinor, 0)).toBe(totalMinor);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1 },
  );
});
