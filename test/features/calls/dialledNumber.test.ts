import {
  extractDialledCharacters,
  parseDialledNumber,
} from '@/features/calls/dialler/dialledNumber';
import { formatCallTimer } from '@/features/calls/presentation';

it.each(['02079460123', '+442079460123', '00442079460123'])(
  'dials %s from GB as one number',
  (characters) => {
    expect(parseDialledNumber(characters, 'GB').phoneNumber).toBe('+442079460123');
  },
);

it.each([
  '+44 (0)20 7946 0123',
  'tel:+44-20-7946-0123',
  '\u202a020 7946 0123\u202c',
  '020 7946 0123 ext. 12',
])('reads the pasted text %j', (text) => {
  expect(extractDialledCharacters(text, 'GB')).toBe('+442079460123');
});

it('formats and prices an incomplete number without making it callable', () => {
  expect(parseDialledNumber('+6391755', 'DE')).toMatchObject({
    formattedText: '+63 917 55',
    lookupNumber: '+6391755',
    phoneNumber: undefined,
  });
});

it.each(['112', '911', '999', '110', '000', '17'])(
  'hands the emergency number %s to the phone',
  (characters) => {
    expect(parseDialledNumber(characters, 'DE')).toMatchObject({
      isEmergency: true,
      needsSystemDialler: true,
    });
  },
);

it('treats a longer number that starts with 911 as an ordinary one', () => {
  expect(parseDialledNumber('9112345678', 'IN')).toMatchObject({
    needsSystemDialler: false,
    phoneNumber: '+919112345678',
  });
});

it.each(['', '+', '+0', '*100#', '02079460123#'])(
  'has no number to call or price for %j',
  (characters) => {
    const { phoneNumber, lookupNumber } = parseDialledNumber(characters, 'GB');

    expect([phoneNumber, lookupNumber]).toEqual([undefined, undefined]);
  },
);

it.each([
  [0, '00:00'],
  [134, '02:14'],
  [3734, '1:02:14'],
])('shows %d s on the timer as %s', (seconds, expectedText) => {
  expect(formatCallTimer(seconds)).toBe(expectedText);
});
