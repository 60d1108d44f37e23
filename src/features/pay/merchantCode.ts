export const MERCHANT_CODE_LENGTH = 8;

/** Returns the digits of a code typed or pasted with any separators. */
export function normalizeMerchantCode(text: string): string {
  return text.replace(/\D/g, '');
}

export function formatMerchantCode(code: string): string {
  return code.replace(/(\d{4})(?=\d)/g, '$1 ');
}
