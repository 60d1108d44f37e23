import BanIcon from 'lucide-react-native/icons/ban';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { UserSummary } from '@/services/api';
import { size, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

import { BlockUserSheet } from '../blocks/BlockUserSheet';
import { useUnblockUserMutation } from '../blocks/queries';
import { useUpdateMembershipMutation } from '../mutations';

export function UnknownSenderNotice({ chatId, peer }: { chatId: string; peer: UserSummary }) {
  const { t } = useTranslation();
  const [isBlocking, setIsBlocking] = useState(false);
  const acceptance = useUpdateMembershipMutation(chatId);

  return (
    <Card style={styles.notice}>
      <View>
        <Text role="heading" variant="rowTitle" color="warning">
          {t('blocks.unknownTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('blocks.unknownMessage', { handle: peer.handle })}
        </Text>
      </View>
      <ErrorBanner error={acceptance.error} />
      <View style={styles.actions}>
        <Button
          isSmall
          variant="destructive"
          label={t('blocks.block')}
          onPress={() => setIsBlocking(true)}
          style={styles.action}
        />
        <Button
          isSmall
          variant="secondary"
          label={t('blocks.accept')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate({ isAccepted: true })}
          style={styles.action}
        />
      </View>
      <BlockUserSheet user={peer} isOpen={isBlocking} onClose={() => setIsBlocking(false)} />
    </Card>
  );
}

/** Replaces the composer while the peer is blocked. */
export function BlockedNotice({ peer }: { peer: UserSummary }) {
  const { t } = useTranslation();
  const blockRemoval = useUnblockUserMutation();
  return (
    <View style={styles.notice}>
      <ErrorBanner error={blockRemoval.error} />
      <Banner
        tone="neutral"
        icon={BanIcon}
        message={t('blocks.blockedNotice', { name: getFirstName(peer.displayName) })}
        action={{ label: t('blocks.unblock'), onPress: () => blockRemoval.mutate(peer.id) }}
      />
    </View>
  );
}

/** Replaces the composer once the peer has closed their account. */
export function ClosedPeerNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Banner tone="neutral" icon={UserXIcon} message={t('closure.closedPeerNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, marginHorizontal: size.screenInset, marginVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
