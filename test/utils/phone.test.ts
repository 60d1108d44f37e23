import { normalizePhoneNumber } from '@/utils/phone';

test.each([
  '020 7946 0123',
  '+44 (0)20 7946 0123',
  '0044 20 7946 0123',
  '(020) 7946-0123',
  '020.7946.0123',
  '44 20 7946 0123',
  'tel:+442079460123',
  '\u202A+44\u00A020\u00A07946\u20110123\u202C',
])('normalizes %j for GB', (text) => {
  expect(normalizePhoneNumber(text, 'GB')).toBe('+442079460123');
});

test('keeps the calling code of an international number', () => {
  expect(normalizePhoneNumber('+49 171 3920012', 'GB')).toBe('+491713920012');
});

test.each(['', '123', 'maya', '020 7946 0123 4567'])('returns null for %j', (text) => {
  expect(normalizePhoneNumber(text, 'GB')).toBeNull();
});
