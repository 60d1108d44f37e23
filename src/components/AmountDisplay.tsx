import { useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import type { Money } from '@/services/api';
import { getMaxFontScale, spacing, textVariants } from '@/theme';
import { formatMoneyParts } from '@/utils/money';

import { Text } from './Text';

/** Replaces an amount while balances are hidden. */
export const HIDDEN_AMOUNT = '••••';

const GLYPH_WIDTH_EM = 0.6;
const AFFIX_SCALE = 0.58;

type Props = {
  money: Money;
  variant?: 'amount' | 'amountInput';
  isHidden?: boolean;
  isFractionHidden?: boolean;
};

/** A large centred amount with a small symbol and decimals. It shrinks to fit one line. */
export function AmountDisplay({ money, variant = 'amount', isHidden, isFractionHidden }: Props) {
  const { locale } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  if (isHidden)
    return (
      <Text variant={variant} align="center">
        {HIDDEN_AMOUNT}
      </Text>
    );

  const { prefix, integer, fraction, suffix } = formatMoneyParts(money, locale);
  const trailingText = isFractionHidden ? suffix : fraction + suffix;
  const widthEm = (integer.length + (prefix + trailingText).length * AFFIX_SCALE) * GLYPH_WIDTH_EM;
  const fontSize = Math.min(
    textVariants[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant)),
    (width - 2 * spacing.section) / widthEm,
  );
  const lineHeight = fontSize * 1.22;
  const renderAffix = (text: string) => (
    <Text
      variant="key"
      color="textMuted"
      allowFontScaling={false}
      style={{ fontSize: fontSize * AFFIX_SCALE, lineHeight, letterSpacing: 0 }}
    >
      {text}
    </Text>
  );
  return (
    <Text
      variant={variant}
      align="center"
      allowFontScaling={false}
      style={{ fontSize, lineHeight, letterSpacing: -fontSize / 30 }}
    >
      {renderAffix(prefix)}
      {integer}
      {renderAffix(trailingText)}
    </Text>
  );
}
