import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import {
  BlockUserSheet,
  useBlockedUsersQuery,
  useChatMembersQuery,
  useChatQuery,
} from '@/features/chat';
import type { UserSummary } from '@/services/api';

import type { MoneyRequest } from './queries';

/** For a request that has no chat notice above it: one in a group, or outside its chat. */
export function UnknownRequesterBanner({ request }: { request: MoneyRequest }) {
  const { chatId, requester } = request;
  const { data: chat } = useChatQuery(chatId);
  const member = useChatMembersQuery(chatId).data?.find(({ user }) => user.id === requester.id);
  if (!chat?.isPeerUnknown && !member?.isUnknown) return null;
  return <UnknownUserBanner key={requester.id} user={requester} />;
}

function UnknownUserBanner({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const [isBlocking, setIsBlocking] = useState(false);
  const isBlocked = useBlockedUsersQuery().data?.some(({ id }) => id === user.id);
  const blockAction = { label: t('blocks.block'), onPress: () => setIsBlocking(true) };
  return (
    <>
      <Banner message={t('blocks.unknownTitle')} action={isBlocked ? undefined : blockAction} />
      <BlockUserSheet user={user} isOpen={isBlocking} onClose={() => setIsBlocking(false)} />
    </>
  );
}
