import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AmountInput } from '@/hooks/useAmountInput';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';

import { AmountField } from './AmountField';
import { Card } from './Card';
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
  const isCompact = useIsCompactScreen();
  return (
    <Card>
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {label}
        </Text>
        <AmountField
          autoFocus
          variant={isCompact ? 'amountInput' : 'amount'}
          align="center"
          label={label}
          value={input.text}
          onChangeText={input.setText}
        />
        <FieldError align="center" message={input.errorMessage ?? errorMessage} />
      </View>
      {children}
    </Card>
  );
}
