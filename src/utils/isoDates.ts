import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the local time of `date` as HH:MM. */
export function formatIsoTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
