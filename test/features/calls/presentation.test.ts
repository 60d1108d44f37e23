import {
  formatCallingCode,
  formatCallTimer,
  formatDestination,
} from '@/features/calls/presentation';
import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/store/preferencesStore';

test.each([
  ['Philippines', 'PH', 'Philippinen'],
  ['Philippines mobile', 'PH', 'Philippinen Mobilfunk'],
  ['Iridium', undefined, 'Iridium'],
])('the destination %s of country %s reads %s in German', (destination, countryCode, expected) => {
  usePreferencesStore.setState({ language: 'de' });

  expect(formatDestination(destination, countryCode, i18n.t)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [134, '02:14'],
  [3734, '1:02:14'],
])('shows %d s on the timer as %s', (seconds, expectedText) => {
  expect(formatCallTimer(seconds)).toBe(expectedText);
});

test.each([
  ['4915', 'DE', '+49'],
  ['1416', 'CA', '+1'],
  ['8816', undefined, '+8816'],
])('the rate of prefix %s in country %s is listed under %s', (prefix, country, expected) => {
  const rate = { prefix, country, destination: '', perMinuteMinor: 1, currency: 'EUR' } as const;

  expect(formatCallingCode(rate)).toBe(expected);
});
