/** Reads an `amountMinor` route parameter, which a deep link can set to anything. */
export function parseAmountMinorParam(text: string | undefined): number | undefined {
  return text && /^\d{1,13}$/.test(text) ? Number(text) : undefined;
}
