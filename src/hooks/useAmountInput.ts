import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '@/config/currencies';
import type { CurrencyCode } from '@/services/api';
import { type AmountError, formatAmountInput, parseAmount } from '@/utils/money';
import { getNumberConventions } from '@/utils/numbers';

import { useFormatter } from './useFormatter';

/** The state that an `AmountField` and an `AmountKeypad` share. */
export type AmountInput = {
  currency: CurrencyCode;
  text: string;
  /** Undefined unless the text is a valid amount above zero. */
  amountMinor: number | undefined;
  errorMessage: string | undefined;
  /** Undefined for a currency without decimals. */
  decimalSeparator: string | undefined;
  setText: (text: string) => void;
  setAmountMinor: (amountMinor: number) => void;
  appendCharacter: (character: string) => void;
  deleteCharacter: () => void;
};

export function useAmountInput(currency: CurrencyCode, initialAmountMinor?: number): AmountInput {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const formatText = (amountMinor: number) => formatAmountInput({ currency, amountMinor }, locale);
  const [text, setText] = useState(initialAmountMinor ? formatText(initialAmountMinor) : '');

  const { exponent } = CURRENCIES[currency];
  const { decimalSeparator } = getNumberConventions(locale);
  const result = parseAmount(text, { currency, locale });

  function getErrorMessage(error: AmountError): string | undefined {
    if (error === 'empty') return undefined;
    if (error === 'too_many_decimals' && exponent === 0) {
      return t('amount.no_decimals', { currency });
    }
    return t(`amount.${error}`, { currency, decimalCount: exponent, decimalSeparator });
  }

  function appendCharacter(character: string): void {
    setText((currentText) => {
      const nextText =
        character === decimalSeparator
          ? (currentText || '0') + character
          : currentText.replace(/^0$/, '') + character;
      return 'error' in parseAmount(nextText, { currency, locale }) ? currentText : nextText;
    });
  }

  return {
    currency,
    text,
    amountMinor: 'amountMinor' in result && result.amountMinor > 0 ? result.amountMinor : undefined,
    errorMessage: 'error' in result ? getErrorMessage(result.error) : undefined,
    decimalSeparator: exponent > 0 ? decimalSeparator : undefined,
    setText,
    setAmountMinor: (amountMinor) => setText(formatText(amountMinor)),
    appendCharacter,
    deleteCharacter: () => setText((currentText) => currentText.slice(0, -1)),
  };
}
