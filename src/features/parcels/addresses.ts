import type { HomeAddress, ShippingAddress } from './types';

const COUNTRIES_WITHOUT_POSTAL_CODES = new Set(
  'AE AO BF BJ BO BS BW BZ CD CG CI CM FJ GH HK JM ML MO QA RW SR TG UG YE ZW'.split(' '),
);

export type UsAddress = NonNullable<ReturnType<typeof buildUsAddress>>;

/** Returns the fields of a store's checkout form, or undefined while there is no warehouse. */
export function buildUsAddress(name: string, { warehouse, suiteCode }: ShippingAddress) {
  if (!warehouse) return undefined;
  // US checkout forms expect the national format.
  const phone = warehouse.phone?.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
  return { ...warehouse, name, suite: `Suite ${suiteCode}`, phone };
}

export function formatUsLocality({ city, state, postalCode }: UsAddress): string {
  return `${city}, ${state} ${postalCode}`;
}

export function formatUsAddress(address: UsAddress): string {
  const { name, street, suite } = address;
  return [name, `${street}, ${suite}`, formatUsLocality(address), 'United States'].join('\n');
}

/** Formats `address` on one line, without the recipient. */
export function formatHomeAddress(address: HomeAddress, countryName: string): string {
  const locality = [address.postalCode, address.city].filter(Boolean).join(' ');
  return [address.street, address.apartment, locality, address.region, countryName]
    .filter(Boolean)
    .join(', ');
}

export function isPostalCodeRequired(countryCode: string): boolean {
  return !COUNTRIES_WITHOUT_POSTAL_CODES.has(countryCode);
}
