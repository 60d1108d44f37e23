import BanIcon from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { UserSummary } from '@/services/api';
import { spacing } from '@/theme';
import { getUserName, isClosedUser } from '@/utils/userNames';

import { BlockUserSheet } from './blocks/BlockUserSheet';
import { useUnblockUserMutation } from './blocks/queries';
import { ChatGate } from './ChatGate';
import { GroupSettings } from './groups/GroupSettings';
import { MuteSwitch } from './MuteSwitch';
import type { Chat } from './types';

const AVATAR_DIAMETER = 88;

export function ChatDetailsScreen() {
  const { t } = useTranslation();
  return (
    <ChatGate title={t('chat.details')}>
      {(chat) =>
        chat.peer ? <PeerDetails chat={chat} peer={chat.peer} /> : <GroupSettings chat={chat} />
      }
    </ChatGate>
  );
}

function PeerDetails({ chat, peer }: { chat: Chat; peer: UserSummary }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const [isBlocking, setIsBlocking] = useState(false);
  const blockRemoval = useUnblockUserMutation();
  const tone = chat.isPeerBlocked ? 'primary' : 'error';

  return (
    <Screen header={<ScreenHeader title={t('chat.details')} />}>
      <View style={styles.identity}>
        <UserAvatar user={peer} diameter={AVATAR_DIAMETER} />
        <View>
          <Text role="heading" variant="heading" align="center">
            {getUserName(peer, t)}
          </Text>
          <Text color="textMuted" align="center">
            {isClosedUser(peer)
              ? t('closure.closedPeerNotice')
              : `@${peer.handle} · ${formatCountry(peer.homeCountry)}`}
          </Text>
        </View>
      </View>
      <ErrorBanner error={blockRemoval.error} />
      {!isClosedUser(peer) && (
        <ListGroup>
          <MuteSwitch chat={chat} />
          <ListItem
            title={t(chat.isPeerBlocked ? 'blocks.unblock' : 'blocks.block')}
            titleColor={tone}
            leading={<IconBadge icon={BanIcon} tone={tone} />}
            accessory={blockRemoval.isPending && <Spinner />}
            onPress={() =>
              chat.isPeerBlocked ? blockRemoval.mutate(peer.id) : setIsBlocking(true)
            }
          />
        </ListGroup>
      )}
      <BlockUserSheet user={peer} isOpen={isBlocking} onClose={() => setIsBlocking(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
