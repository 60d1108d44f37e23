import { getEarlierMonth, getPresetPeriod } from '@/features/statements/periods';

const today = new Date(2028, 2, 31, 23, 30);

test.each([
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('on 2028-03-31, %s is %s to %s', (preset, firstDate, lastDate) => {
  expect(getPresetPeriod(preset, today)).toEqual({ firstDate, lastDate });
});

test('counting back from a 31st skips no month', () => {
  expect([1, 2, 3].map((offset) => getEarlierMonth(today, offset))).toEqual([
    '2028-02',
    '2028-01',
    '2027-12',
  ]);
});
