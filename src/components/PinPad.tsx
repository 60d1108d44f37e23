import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { createThemedStyles, radius, spacing, useTheme } from '@/theme';
import { PIN_LENGTH } from '@/utils/pin';

import { FieldError } from './FieldError';
import { Keypad, KeypadKey } from './Keypad';
import { Spinner } from './Spinner';
import { Text } from './Text';

type Props = {
  /** Receives the six digits. The pad then clears itself. */
  onComplete: (pin: string) => void;
  title?: string;
  errorMessage?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  onUseBiometrics?: () => void;
  /** Takes the key left of zero, unless `onUseBiometrics` does. */
  extraKey?: ReactNode;
};

export function PinPad({
  onComplete,
  title,
  errorMessage,
  isLoading = false,
  isDisabled = false,
  onUseBiometrics,
  extraKey,
}: Props) {
  const { t } = useTranslation();
  const { context, icon: biometricIcon } = useBiometricMethod();
  const { colors } = useTheme();
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const isInactive = isLoading || isDisabled;
  const progressLabel = t('common.pinProgress', { digitCount: digits.length });
  useAnnouncement(digits ? progressLabel : undefined);

  function appendDigit(digit: string) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <View role="group" aria-label={t('common.enterPin')} style={styles.pad}>
      {title ? (
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
      ) : null}
      <View accessible aria-label={progressLabel} style={styles.dots}>
        {isLoading ? (
          <Spinner />
        ) : (
          Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))
        )}
      </View>
      <FieldError message={errorMessage} align="center" />
      <View style={styles.keypad}>
        <Keypad
          isDisabled={isInactive}
          onDigit={appendDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
          extraKey={
            onUseBiometrics ? (
              <KeypadKey
                label={t('common.useFingerprint', { context })}
                icon={biometricIcon}
                iconColor={colors.primary}
                isDisabled={isInactive}
                onPress={onUseBiometrics}
              />
            ) : (
              extraKey
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { flexGrow: 1, gap: spacing.xs },
  keypad: { marginTop: 'auto' },
  dots: {
    height: spacing.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
}));
