import { resolveRateQuery } from '@/features/calls/resolveRateQuery';

test.each([
  ['Ägypten', '+20'],
  ['deutschl', '+49'],
  ['Philipp', 'Philipp'],
  ['Vereinigte', 'Vereinigte'],
  ['', ''],
])('searches the German text %j as %j', (text, expectedQuery) => {
  expect(resolveRateQuery(text, 'de')).toBe(expectedQuery);
});
