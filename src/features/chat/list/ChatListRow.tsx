import BellOffIcon from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Formatter } from '@/i18n/formatter';
import {
  createThemedStyles,
  fontFamily,
  MAX_BAR_FONT_SCALE,
  radius,
  size,
  spacing,
  useTheme,
} from '@/theme';
import { type DateInput, getDayOffset, isInCurrentYear } from '@/utils/dates';

const MAX_SHOWN_UNREAD_COUNT = 99;

export const CHAT_AVATAR_DIAMETER = spacing.page;

type Props = {
  title: string;
  preview: string;
  leading: ReactNode;
  time?: DateInput;
  unreadCount?: number;
  isHighlighted?: boolean;
  isMuted?: boolean;
  onPress: () => void;
};

export function formatUnreadCount(count: number): string {
  return count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : String(count);
}

function formatRowTime(time: DateInput, { formatDate, formatDay }: Formatter): string {
  const dayOffset = getDayOffset(time);
  if (dayOffset >= 0) return formatDate(time, 'time');
  if (dayOffset === -1) return formatDay(time);
  if (dayOffset > -7) return formatDate(time, 'weekday');
  return formatDate(time, isInCurrentYear(time) ? 'dayMonth' : 'date');
}

export function ChatListRow({
  title,
  preview,
  leading,
  time,
  unreadCount = 0,
  isHighlighted,
  isMuted,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const styles = useStyles();
  const maxLineCount = useIsLargeText() ? 2 : 1;

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={maxLineCount} style={styles.fill}>
            {title}
          </Text>
          {time !== undefined && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatRowTime(time, formatter)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={isHighlighted ? 'primary' : 'textMuted'}
            numberOfLines={maxLineCount}
            style={[styles.fill, isHighlighted && styles.highlighted]}
          >
            {preview}
          </Text>
          {isMuted && (
            <View role="img" aria-label={t('chat.muted')}>
              <BellOffIcon size={size.iconSmall} color={colors.textMuted} />
            </View>
          )}
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t('chat.unreadCount', { amount: formatUnreadCount(unreadCount) })}
              style={[styles.badge, isMuted && styles.mutedBadge]}
            >
              <Text
                variant="badge"
                color={isMuted ? 'textMuted' : 'onPrimary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatUnreadCount(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1 },
  line: { minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  highlighted: { fontFamily: fontFamily.semibold },
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  mutedBadge: { backgroundColor: colors.surfaceMuted },
}));
