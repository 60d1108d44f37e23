import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';

import { FieldError } from './FieldError';

type Props = { onComplete: (code: string) => void; isDisabled?: boolean; errorMessage?: string };

/** Six boxes for a one-time code, with the system's autofill. A new `key` clears them. */
export function CodeField({ onComplete, isDisabled, errorMessage }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <OtpInput
        onFilled={onComplete}
        disabled={isDisabled}
        focusColor={colors.primary}
        textInputProps={{ 'aria-label': t('common.oneTimeCode') }}
        textProps={{ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }}
        theme={{
          containerStyle: styles.field,
          pinCodeContainerStyle: styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flex: 1,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  digit: { ...textVariants.key, color: colors.text },
}));
