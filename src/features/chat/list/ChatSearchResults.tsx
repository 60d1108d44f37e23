import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { Avatar } from '@/components/Avatar';
import { Banner, ErrorBanner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import type { Schemas } from '@/services/api';
import { foldText } from '@/utils/text';
import { getUserName } from '@/utils/userNames';

import { useChatSearchQuery } from '../queries';
import type { Chat } from '../types';
import { useMessagePreview } from '../useMessagePreview';
import { renderChatItems } from './ChatList';
import { useSenderPrefix } from './ChatListItem';
import { CHAT_AVATAR_DIAMETER, ChatListRow } from './ChatListRow';

const SEARCH_DEBOUNCE_MS = 200;
const SNIPPET_CONTEXT_LENGTH = 12;

/** Drops the words that would push the match out of a one-line preview. */
function createSnippet(text: string, search: string): string {
  const wordBoundary = text.lastIndexOf(
    ' ',
    foldText(text).indexOf(foldText(search)) - SNIPPET_CONTEXT_LENGTH,
  );
  return wordBoundary > 0 ? `…${text.slice(wordBoundary + 1)}` : text;
}

function MessageResult({
  result,
  search,
}: {
  result: Schemas['MessageSearchResult'];
  search: string;
}) {
  const { t } = useTranslation();
  const { message, chatKind, chatTitle, chatPhotoFileId, peer } = result;
  const { text, note } = useMessagePreview(message);
  const snippet = createSnippet(note ? `${note} · ${text}` : text, search);
  return (
    <ChatListRow
      title={peer ? getUserName(peer, t) : chatTitle}
      preview={useSenderPrefix(message, chatKind) + snippet}
      leading={<Avatar name={chatTitle} fileId={chatPhotoFileId} diameter={CHAT_AVATAR_DIAMETER} />}
      time={message.sentAt}
      onPress={() => router.push(`/chats/${message.chatId}?sequence=${message.sequence}`)}
    />
  );
}

type Props = { search: string; recentChats: Chat[] };

/** Filters the recent chats on the device until the server's results arrive. */
export function ChatSearchResults({ search, recentChats }: Props) {
  const { t } = useTranslation();
  const [debouncedSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const { data, error, isPaused, isLoading } = useChatSearchQuery(debouncedSearch);

  const chats =
    data?.chats ??
    recentChats.filter(({ title, peer }) =>
      foldText(peer ? `${title} @${peer.handle}` : title).includes(foldText(search)),
    );
  const messageRows = (data?.messages ?? []).map((result) => (
    <MessageResult key={result.message.id} result={result} search={debouncedSearch} />
  ));

  return (
    <GroupedList
      items={[...renderChatItems(chats), ...messageRows]}
      getKey={({ key }) => String(key)}
      getSectionTitle={(row) =>
        t(messageRows.includes(row) ? 'chats.messages' : 'shell.tabs.chats')
      }
      renderItem={(row) => row}
      header={
        isPaused ? (
          <Banner icon={WifiOffIcon} message={t('chats.searchOffline')} />
        ) : (
          <ErrorBanner error={error} />
        )
      }
      emptyView={
        data && (
          <EmptyView
            icon={SearchIcon}
            title={t('chats.noMatchTitle')}
            message={t('chats.noMatchMessage')}
          />
        )
      }
      isLoadingMore={isLoading}
    />
  );
}
