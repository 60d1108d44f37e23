/** Returns the largest amount that `balanceMinor` covers with its fee, which is rounded up. */
export function calculateMaxSourceMinor(balanceMinor: number, feePercent: string): number {
  const [integer = '0', fraction = ''] = feePercent.split('.');
  const scale = BigInt(`100${'0'.repeat(fraction.length)}`);
  return Number((BigInt(balanceMinor) * scale) / (scale + BigInt(integer + fraction)));
}
