import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { AmountInput } from '@/hooks/useAmountInput';

import { Keypad, KeypadKey } from './Keypad';

/** Types into `input`. It is hidden while the system keyboard is open for another field. */
export function AmountKeypad({ input }: { input: AmountInput }) {
  const { t } = useTranslation();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible && state.height > 0);
  if (isKeyboardOpen) return null;

  const { decimalSeparator, appendCharacter, deleteCharacter } = input;
  return (
    <Keypad
      onDigit={appendCharacter}
      onDelete={deleteCharacter}
      extraKey={
        decimalSeparator && (
          <KeypadKey
            label={t('common.decimalSeparator')}
            character={decimalSeparator}
            onPress={() => appendCharacter(decimalSeparator)}
          />
        )
      }
    />
  );
}
