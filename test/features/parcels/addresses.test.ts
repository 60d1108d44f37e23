import { buildUsAddress, formatUsAddress } from '@/features/parcels/addresses';

const address = buildUsAddress('Maya Santos', {
  suiteCode: 'TW-482133',
  warehouse: {
    street: '100 Sample Way',
    city: 'Wilmington',
    state: 'DE',
    postalCode: '19801',
    phone: '+13025550100',
  },
});

test('formats the US address for the clipboard', () => {
  expect(address && formatUsAddress(address)).toBe(
    'Maya Santos\n100 Sample Way, Suite TW-482133\nWilmington, DE 19801\nUnited States',
  );
});

test('formats the warehouse phone number nationally', () => {
  expect(address?.phone).toBe('(302) 555-0100');
});
