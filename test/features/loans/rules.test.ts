import type { Instalment } from '@/features/loans/queries';
import { getSuggestedRepaymentMinor, listTermOptions } from '@/features/loans/rules';

function createInstalment(status: Instalment['status'], paidMinor = 0): Instalment {
  return { dueDate: '2027-02-08', amountMinor: 10000, interestMinor: 100, paidMinor, status };
}

describe('getSuggestedRepaymentMinor', () => {
  it('returns the remainder of the next instalment', () => {
    const instalments = [
      createInstalment('paid', 10000),
      createInstalment('due', 2500),
      createInstalment('due'),
    ];

    expect(getSuggestedRepaymentMinor({ instalments, payoffMinor: 17400 })).toBe(7500);
  });

  it('sums the late instalments only', () => {
    const instalments = [
      createInstalment('late', 2500),
      createInstalment('late'),
      createInstalment('due'),
    ];

    expect(getSuggestedRepaymentMinor({ instalments, payoffMinor: 27400 })).toBe(17500);
  });

  it('caps an early last instalment at the payoff amount', () => {
    expect(
      getSuggestedRepaymentMinor({ instalments: [createInstalment('due')], payoffMinor: 9950 }),
    ).toBe(9950);
  });
});

describe('listTermOptions', () => {
  it.each([
    [2, 10, [2, 3, 6, 9, 10]],
    [3, 12, [3, 6, 9, 12]],
    [7, 7, [7]],
  ])('lists the terms from %i to %i months', (minTermMonths, maxTermMonths, expected) => {
    expect(listTermOptions({ minTermMonths, maxTermMonths })).toEqual(expected);
  });
});
