import { suggestHandle, suggestHomeCountry } from '@/features/onboarding/profileSuggestions';

test.each([
  ['Nina Berg', 'ninaberg'],
  [' José O’Neil-Muñoz ', 'joseoneilmunoz'],
  ['Mariadelosangeles Dimaculanga', 'mariadelosangelesdim'],
  ['Li', ''],
  ['Ольга', ''],
])('the name "%s" suggests the handle "%s"', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});

test('the phone number suggests the home country', () => {
  expect(
    suggestHomeCountry({ channel: 'phone', destination: '+639171234567', language: 'en' }),
  ).toBe('PH');
});
