import { formatDestination } from '@/features/calls/presentation';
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
