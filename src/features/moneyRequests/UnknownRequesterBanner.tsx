import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BlockUserSheet, useChatQuery } from '@/features/chat';

/** Repeats the chat's warning where a request can be paid without opening the chat. */
export function UnknownRequesterBanner({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const { data: chat } = useChatQuery(chatId);
  const [isBlocking, setIsBlocking] = useState(false);
  if (!chat?.peer || !chat.isPeerUnknown) return null;
  const blockAction = { label: t('blocks.block'), onPress: () => setIsBlocking(true) };
  return (
    <>
      <Banner
        message={t('blocks.unknownTitle')}
        action={chat.isPeerBlocked ? undefined : blockAction}
      />
      <BlockUserSheet user={chat.peer} isOpen={isBlocking} onClose={() => setIsBlocking(false)} />
    </>
  );
}
