import { router } from 'expo-router';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles, radius, spacing } from '@/theme';

import { useAlerts } from './alerts/queries';
import { useRecentMessagesQuery } from './chat/queries';

/** Opens the assistant. A dot marks unread reminders and open alerts. */
export function AssistantButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useAlerts().length + (useRecentMessagesQuery().data?.unreadCount ?? 0);
  return (
    <View>
      <IconButton
        icon={SparklesIcon}
        label={count > 0 ? t('assistant.titleWithNews', { count }) : t('assistant.title')}
        onPress={() => router.push('/assistant')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.tagRed,
    pointerEvents: 'none',
  },
}));
