import { isValidFieldValue } from '@/features/bills/billerFields';

const FIELD = {
  key: 'account',
  labels: { en: 'Account', de: 'Konto' },
  minLength: 4,
  maxLength: 6,
};

test.each([
  ['digits', ' 00-18 44', true],
  ['digits', '123', false],
  ['digits', '1234567', false],
  ['digits', '12a4', false],
  ['code', 'ab-12', true],
  ['code', 'ab/12', false],
  ['text', '𠮷田 花子さ', true],
  ['text', '     ', false],
  ['text', 'ab\ncd', false],
] as const)('the validity of the %s value %j is %s', (format, text, expected) => {
  expect(isValidFieldValue({ ...FIELD, format }, text)).toBe(expected);
});

test('an optional field may be empty', () => {
  expect(isValidFieldValue({ ...FIELD, format: 'digits', minLength: 0 }, '')).toBe(true);
});
