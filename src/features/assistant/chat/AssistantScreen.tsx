import { router } from 'expo-router';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Chip, ChipRow } from '@/components/Chip';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { IconButton } from '@/components/IconButton';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { MessageBubble } from '@/components/MessageBubble';
import { MessageComposer } from '@/components/MessageComposer';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { size, spacing } from '@/theme';

import { MAX_QUESTION_LENGTH } from '../parseIntent';
import { AssistantMessageList } from './AssistantMessageList';
import { bubbleStyles } from './bubbleStyles';
import { useReadMarker, useRecentMessagesQuery } from './queries';
import { UpcomingPanel } from './UpcomingPanel';
import { useConversation } from './useConversation';

const SUGGESTIONS = ['parcel', 'spending', 'instalment', 'balance', 'reminders'] as const;

function MessageSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <MessageBubble isOwn={false} style={bubbleStyles.wideBubble}>
        <SkeletonBlock width="90%" height={spacing.md} />
        <SkeletonBlock width="60%" height={spacing.md} />
      </MessageBubble>
    </View>
  );
}

export function AssistantScreen() {
  const { t } = useTranslation();
  const query = useRecentMessagesQuery();
  const { draft, setDraft, sendDraft, askQuestion, pendingMessage, error } = useConversation();
  const composerRef = useRef<TextInput>(null);
  useReadMarker(query.data);

  const startDraft = useCallback(
    (text: string) => {
      setDraft(text);
      composerRef.current?.focus();
    },
    [setDraft],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('assistant.title')}
          actions={
            <IconButton
              icon={IdCardIcon}
              label={t('facts.title')}
              onPress={() => router.push('/personal-details')}
            />
          }
        >
          <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
          {(query.data ?? query.isLoading) && <UpcomingPanel />}
        </ScreenHeader>
      }
    >
      <View style={styles.messages}>
        <QueryView
          query={query}
          errorTitle={t('assistant.loadFailed')}
          skeleton={<MessageSkeleton />}
        >
          {(page) => (
            <AssistantMessageList
              recentPage={page}
              pendingMessage={pendingMessage}
              onSelectExample={startDraft}
            />
          )}
        </QueryView>
      </View>
      <View style={styles.suggestions}>
        <ErrorBanner error={error} />
        {query.data && draft === '' && (
          <ChipRow>
            {SUGGESTIONS.map((name) => t(`assistant.suggestions.${name}`)).map((question) => (
              <Chip key={question} label={question} onPress={() => askQuestion(question)} />
            ))}
          </ChipRow>
        )}
      </View>
      <MessageComposer
        ref={composerRef}
        label={t('assistant.composer')}
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        isSendDisabled={pendingMessage !== undefined}
        maxLength={MAX_QUESTION_LENGTH}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  skeleton: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: size.screenInset },
  suggestions: { paddingHorizontal: size.screenInset, paddingBottom: spacing.sm },
});
