import { StyleSheet, View } from 'react-native';

import type { AmountInput } from '@/hooks/useAmountInput';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { size } from '@/theme';

import { AmountDisplay } from './AmountDisplay';
import { AmountField } from './AmountField';

type Props = { label: string; input: AmountInput };

/** Shows a typed amount with its symbol and grouping, and pasted text that is no amount as it is. */
export function CenteredAmountField({ label, input }: Props) {
  const variant = useIsCompactScreen() ? 'amountInput' : 'amount';
  const { currency, amountMinor = 0, text } = input;
  const isFormatted = input.errorMessage === undefined;
  return (
    <View style={styles.field}>
      {isFormatted && (
        <AmountDisplay
          money={{ currency, amountMinor }}
          variant={variant}
          isFractionHidden={/^\d*$/.test(text)}
        />
      )}
      <AmountField
        variant={variant}
        align="center"
        label={label}
        value={text}
        onChangeText={input.setText}
        caretHidden={isFormatted}
        style={isFormatted && styles.pasteTarget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  pasteTarget: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
});
