import {
  extractDialledCharacters,
  parseDialledNumber,
} from '@/features/calls/dialler/dialledNumber';

test.each(['02079460123', '+442079460123', '00442079460123'])(
  'dials %s from GB as one number',
  (characters) => {
    expect(parseDialledNumber(characters, 'GB').phoneNumber).toBe('+442079460123');
  },
);

test.each([
  '+44 (0)20 7946 0123',
  'tel:+44-20-7946-0123',
  '\u202a020 7946 0123\u202c',
  '020 7946 0123 ext. 12',
])('reads the pasted text %j', (text) => {
  expect(extractDialledCharacters(text, 'GB')).toBe('+442079460123');
});

test('formats and prices an incomplete number without making it callable', () => {
  expect(parseDialledNumber('+6391755', 'DE')).toMatchObject({
    formattedText: '+63 917 55',
    lookupNumber: '+6391755',
    phoneNumber: undefined,
  });
});

test.each(['112', '911', '999', '110', '000', '17'])(
  'routes the emergency number %s to the system dialler',
  (characters) => {
    expect(parseDialledNumber(characters, 'DE')).toMatchObject({
      isEmergency: true,
      needsSystemDialler: true,
    });
  },
);

test('treats a longer number that starts with 911 as an ordinary one', () => {
  expect(parseDialledNumber('9112345678', 'IN')).toMatchObject({
    needsSystemDialler: false,
    phoneNumber: '+919112345678',
  });
});

test.each(['', '+', '+0', '*100#', '02079460123#'])(
  'has no number to call or price for %j',
  (characters) => {
    const { phoneNumber, lookupNumber } = parseDialledNumber(characters, 'GB');

    expect([phoneNumber, lookupNumber]).toEqual([undefined, undefined]);
  },
);
