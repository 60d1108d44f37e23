import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { type ColorName, fontFamily, spacing, textVariants, useTheme } from '@/theme';
import type { DateInput } from '@/utils/dates';

const STATUS_ICONS = {
  sending: ClockIcon,
  sent: CheckIcon,
  read: CheckCheckIcon,
  failed: CircleAlertIcon,
};

export type DeliveryStatus = keyof typeof STATUS_ICONS;

type Props = { sentAt: DateInput; status?: DeliveryStatus; isEdited: boolean; color: ColorName };

export function MessageTime({ sentAt, status, isEdited, color }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = useFormatter().formatDate(sentAt, 'time');
  const Icon = status && STATUS_ICONS[status];
  return (
    <View style={styles.row}>
      <Text variant="badge" color={color} isTabular style={styles.time}>
        {isEdited ? t('chat.editedAt', { time }) : time}
      </Text>
      {status && Icon && (
        <View role="img" aria-label={t(`chat.status.${status}`)}>
          <Icon size={textVariants.detail.fontSize} color={colors[color]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  time: { fontFamily: fontFamily.regular },
});
