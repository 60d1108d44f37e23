import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import type { Tone } from '@/theme';
import { isInCurrentYear } from '@/utils/dates';

import { formatFee } from './fees';
import type { Parcel, ParcelStatus } from './types';

export const PARCEL_STATUSES: ParcelStatus[] = [
  'expected',
  'received_us',
  'in_transit',
  'customs',
  'delivered',
];

const STATUS_TONES: Record<ParcelStatus, Tone> = {
  expected: 'neutral',
  received_us: 'primary',
  in_transit: 'primary',
  customs: 'warning',
  delivered: 'success',
};

export function formatEventDate(occurredAt: string, { formatDate }: Formatter): string {
  return formatDate(occurredAt, isInCurrentYear(occurredAt) ? 'dayMonth' : 'date');
}

/** Groups the characters as the carrier prints them. */
export function formatTrackingNumber(trackingNumber: string): string {
  if (/^\d+$/.test(trackingNumber)) return trackingNumber.replace(/(\d{4})(?=\d)/g, '$1 ');
  return trackingNumber.replace(/^1Z(\w{3})(\w{3})(\w{2})(\w{4})(\w{4})$/, '1Z $1 $2 $3 $4 $5');
}

function getBadge({ hold, status }: Parcel, t: TFunction): { statusLabel: string; tone: Tone } {
  if (!hold) return { statusLabel: t(`parcels.statuses.${status}`), tone: STATUS_TONES[status] };
  if (hold.missingMinor === 0) return { statusLabel: t('parcels.readyToShip'), tone: 'success' };
  return hold.reason === 'acceptance_required'
    ? { statusLabel: t('parcels.needsReply'), tone: 'warning' }
    : { statusLabel: t('parcels.onHold'), tone: 'error' };
}

function formatStatusLine({ hold, status, events }: Parcel, t: TFunction, formatter: Formatter) {
  if (hold?.missingMinor === 0) return t('parcels.feeCovered');
  if (hold) {
    const amount = formatFee(hold.missingMinor ?? 0, formatter);
    return t(`parcels.holds.${hold.reason}`, { amount });
  }
  const occurredAt = events.at(-1)?.occurredAt;
  const date = occurredAt && formatEventDate(occurredAt, formatter);
  return t(`parcels.statusLines.${status}`, { date });
}

export function describeParcel(parcel: Parcel, t: TFunction, formatter: Formatter) {
  return {
    title: parcel.description || parcel.store || t('parcels.parcel'),
    statusLine: formatStatusLine(parcel, t, formatter),
    ...getBadge(parcel, t),
  };
}

/** Returns a held parcel, or else the undelivered one with the latest status, or else the first. */
export function selectFeaturedParcel(parcels: Parcel[]): Parcel | undefined {
  function getPriority({ hold, status }: Parcel) {
    if (hold) return PARCEL_STATUSES.length;
    return status === 'delivered' ? -1 : PARCEL_STATUSES.indexOf(status);
  }
  const maxPriority = Math.max(...parcels.map(getPriority));
  return parcels.find((parcel) => getPriority(parcel) === maxPriority);
}
