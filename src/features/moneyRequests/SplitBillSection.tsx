import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { recentChatsQuery } from '@/features/chat';

const MAX_GROUP_COUNT = 5;

/** Lists the most recently active groups, in which a bill can be split. */
export function SplitBillSection() {
  const { t } = useTranslation();
  const chats = useQuery(recentChatsQuery).data?.items ?? [];
  const groups = chats.filter(({ kind }) => kind === 'group').slice(0, MAX_GROUP_COUNT);
  return (
    <Section title={t('moneyRequests.splitMode')}>
      <ListGroup>
        {groups.map(({ id, title, photoFileId }) => (
          <ListItem
            key={id}
            hasChevron
            title={title}
            leading={<Avatar name={title} fileId={photoFileId} />}
            onPress={() => router.replace(`/request?chatId=${id}&isSplit=true`)}
          />
        ))}
        <ListItem
          hasChevron
          title={t('groups.newGroup')}
          subtitle={t('moneyRequests.newGroupHint')}
          leading={<IconBadge icon={PlusIcon} tone="neutral" />}
          onPress={() => router.replace('/chats/new-group?isSplit=true')}
        />
      </ListGroup>
    </Section>
  );
}
