import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import {
  createThemedStyles,
  getMaxFontScale,
  radius,
  size,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_VISIBLE_LINE_COUNT = 5;
const MAX_COMPACT_LINE_COUNT = 3;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  sendLabel?: string;
  isSendDisabled?: boolean;
  maxLength?: number;
  autoFocus?: boolean;
  /** Buttons before the field. */
  leading?: ReactNode;
  /** Content above the field, such as the message being answered. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The bar at the bottom of a conversation, for a `Screen` that is not scrollable. */
export function MessageComposer({
  label,
  onSend,
  sendLabel,
  isSendDisabled,
  leading,
  children,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const isCompact = useIsCompactScreen();
  const canSend = inputProps.value.trim() !== '' && !isSendDisabled;

  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.row}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View style={styles.field}>
          {/* This invisible copy sets the height, which then also follows a value set by code. */}
          <Text
            aria-hidden
            variant="input"
            numberOfLines={isCompact ? MAX_COMPACT_LINE_COUNT : MAX_VISIBLE_LINE_COUNT}
            style={styles.sizer}
          >
            {`${inputProps.value || label} `}
          </Text>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={getMaxFontScale('input')}
            style={styles.input}
            {...inputProps}
          />
        </View>
        <Touchable
          aria-label={sendLabel ?? t('chat.send')}
          disabled={!canSend}
          onPress={() => onSend()}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <ArrowUpIcon size={size.icon} color={canSend ? colors.onPrimary : colors.textMuted} />
        </Touchable>
      </View>
      <View style={[styles.bottomInsetFill, { height: bottomInset, bottom: -bottomInset }]} />
    </View>
  );
}

const INPUT_PADDING = (size.minTouchTarget - textVariants.input.lineHeight) / 2 - 1;

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomInsetFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  leading: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  field: {
    flex: 1,
    borderRadius: radius.actionBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sizer: { marginHorizontal: spacing.lg, marginVertical: INPUT_PADDING, opacity: 0 },
  input: {
    ...textVariants.input,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    textAlignVertical: 'top',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  disabledSendButton: { backgroundColor: colors.surfaceMuted },
}));
