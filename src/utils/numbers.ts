type NumberConventions = {
  integerFormat: Intl.NumberFormat;
  decimalSeparator: string;
  isSymbolFirst: boolean;
};

// Constructing an Intl formatter is a native call on Hermes, too slow to repeat for each list row.
const conventionsByLocale = new Map<string, NumberConventions>();

export function getNumberConventions(locale: string): NumberConventions {
  let conventions = conventionsByLocale.get(locale);
  if (!conventions) {
    const integerFormat = new Intl.NumberFormat(locale);
    const currencyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
    conventions = {
      integerFormat,
      decimalSeparator: integerFormat.format(1.5).charAt(1),
      isSymbolFirst: !currencyFormat.format(1).startsWith('1'),
    };
    conventionsByLocale.set(locale, conventions);
  }
  return conventions;
}

export function formatInteger(value: number, locale: string): string {
  return getNumberConventions(locale).integerFormat.format(value);
}

/** Formats a decimal string from the API, such as a rate, keeping every significant digit. */
export function formatDecimal(decimal: string, locale: string): string {
  const [integer = '0', fraction = ''] = decimal.split('.');
  const significantFraction = fraction.replace(/0+$/, '');
  const { decimalSeparator } = getNumberConventions(locale);
  return (
    formatInteger(Number(integer), locale) +
    (significantFraction && decimalSeparator + significantFraction)
  );
}
