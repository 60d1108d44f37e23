import type { Detail } from '@/components/DetailList';
import { getLanguage } from '@/i18n';
import type { Schemas } from '@/services/api';
import { normalizeIdentifier } from '@/utils/identifiers';

export type BillerField = Schemas['BillerField'];
export type FieldValues = Schemas['BillFieldValues'];

const FORMAT_PATTERNS = { digits: /^\d*$/, code: /^[A-Z\d]*$/, text: /^\P{Cc}*$/u };

function normalizeFieldValue({ format }: BillerField, text: string): string {
  return format === 'text' ? text.trim() : normalizeIdentifier(text);
}

export function isValidFieldValue(field: BillerField, text = ''): boolean {
  const value = normalizeFieldValue(field, text);
  const { length } = Array.from(value);
  return (
    FORMAT_PATTERNS[field.format].test(value) &&
    length >= field.minLength &&
    length <= field.maxLength
  );
}

/** Returns one value for each of `fields`, and drops the keys that the biller no longer has. */
export function normalizeFieldValues(fields: BillerField[], texts: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    fields.map((field) => [field.key, normalizeFieldValue(field, texts[field.key] ?? '')]),
  );
}

export function listFieldDetails(fields: BillerField[], values: FieldValues = {}): Detail[] {
  return fields
    .map(({ key, labels }) => ({ label: labels[getLanguage()], value: values[key] ?? '' }))
    .filter(({ value }) => value !== '');
}
