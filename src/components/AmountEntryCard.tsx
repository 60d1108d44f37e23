import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AmountInput } from '@/hooks/useAmountInput';

import { Card } from './Card';
import { CenteredAmountField } from './CenteredAmountField';
import { FieldError } from './FieldError';
import { Text } from './Text';

type Props = {
  /** Names the amount and its currency. */
  label: string;
  input: AmountInput;
  /** Why a well-formed amount is not accepted. */
  errorMessage?: string;
  children?: ReactNode;
};

/** A card with one centred amount, which the screen's `AmountKeypad` types into. */
export function AmountEntryCard({ label, input, errorMessage, children }: Props) {
  return (
    <Card>
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {label}
        </Text>
        <CenteredAmountField label={label} input={input} />
        <FieldError align="center" message={input.errorMessage ?? errorMessage} />
      </View>
      {children}
    </Card>
  );
}
