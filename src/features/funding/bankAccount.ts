import type { Schemas } from '@/services/api';
import { normalizeIdentifier } from '@/utils/identifiers';

type BankFieldFormat = Schemas['BankFieldFormat'];

const CHECKSUM_WEIGHTS = '371';

function hasValidChecksum(kind: BankFieldFormat['kind'], value: string): boolean {
  if (kind === 'iban') {
    const rearranged = value.slice(4) + value.slice(0, 4);
    return (
      BigInt(rearranged.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)))) % 97n === 1n
    );
  }
  if (kind === 'clabe' || kind === 'routing_number') {
    const products = Array.from(
      value,
      (digit, index) => Number(digit) * Number(CHECKSUM_WEIGHTS[index % 3]),
    );
    return products.reduce((sum, product) => sum + product, 0) % 10 === 0;
  }
  return true;
}

export function isValidBankField({ kind, pattern }: BankFieldFormat, text: string): boolean {
  const value = normalizeIdentifier(text);
  return new RegExp(pattern).test(value) && hasValidChecksum(kind, value);
}

/** Prints an IBAN in groups of four, and leaves any other account number unchanged. */
export function formatAccountNumber(accountNumber: string): string {
  return /^[A-Z]{2}\d{2}[A-Z\d]{11,}$/.test(accountNumber)
    ? accountNumber.replace(/.{4}(?!$)/g, '$& ')
    : accountNumber;
}
