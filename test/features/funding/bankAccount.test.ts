import { isValidBankField } from '@/features/funding/bankAccount';

const FRENCH_IBAN = { kind: 'iban', pattern: '^FR\\d{2}[A-Z0-9]{23}$' } as const;
const CLABE = { kind: 'clabe', pattern: '^\\d{18}$' } as const;
const ROUTING_NUMBER = { kind: 'routing_number', pattern: '^\\d{9}$' } as const;

test.each([
  ['fr14 2004 1010 0505 0001 3m02 606', true, FRENCH_IBAN],
  ['FR14 2004 1010 0505 0001 3M02 660', false, FRENCH_IBAN],
  ['DE89 3704 0044 0532 0130 00', false, FRENCH_IBAN],
  ['', false, FRENCH_IBAN],
  ['032-180-00011835971-9', true, CLABE],
  ['032180000118359718', false, CLABE],
  ['111000025', true, ROUTING_NUMBER],
  ['111000026', false, ROUTING_NUMBER],
])('the validity of "%s" is %s', (text, expected, format) => {
  expect(isValidBankField(format, text)).toBe(expected);
});
