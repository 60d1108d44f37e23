import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useChatQuery } from '@/features/chat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useProfile';
import { size, spacing } from '@/theme';

import { MoneyRequestCard } from './MoneyRequestCard';
import { UnknownRequesterBanner } from './UnknownRequesterBanner';
import { getCounterparty } from './describeRequest';
import type { MoneyRequest } from './queries';

/** A request outside its chat. It names the other user, or the group of the user's own split bill. */
export function OpenRequestCard({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const user = getCounterparty(request, useProfile().id);
  const { data: chat } = useChatQuery(request.chatId);
  const name = user?.displayName ?? chat?.title ?? t('moneyRequests.splitBill');
  const photoFileId = user ? user.avatarFileId : chat?.photoFileId;
  return (
    <View style={styles.card}>
      <MoneyRequestCard request={request}>
        <View style={styles.party}>
          <Avatar name={name} fileId={photoFileId} diameter={spacing.xxxl} />
          <View style={[styles.name, isLargeText && styles.wideName]}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            {user && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                @{user.handle}
              </Text>
            )}
          </View>
          <TextButton
            label={t('moneyRequests.openChat')}
            onPress={() => router.push(`/chats/${request.chatId}`)}
          />
        </View>
        <UnknownRequesterBanner request={request} />
      </MoneyRequestCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: size.cardGap },
  party: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  // Leaves no width for the button, which then wraps.
  wideName: { minWidth: '75%' },
});
