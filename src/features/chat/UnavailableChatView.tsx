import { router } from 'expo-router';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyView } from '@/components/EmptyView';
import { Text } from '@/components/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { spacing } from '@/theme';

import { clearDraft, useDraft } from './state/drafts';
import { outbox, useOutboxEntries } from './state/outbox';

/** Replaces a chat that the user is not a member of. Its unsent messages and draft stay readable. */
export function UnavailableChatView({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const entries = useOutboxEntries(chatId);
  const draft = useDraft(chatId);
  const unsentText = [...entries.flatMap(({ file, body }) => [file?.name, body]), draft.text.trim()]
    .filter(Boolean)
    .join('\n\n');

  function deleteUnsentMessages() {
    for (const { id } of entries) outbox.removeEntry(id);
    clearDraft(chatId);
    setIsConfirmingDeletion(false);
  }

  return (
    <>
      <EmptyView
        icon={MessageCircleOffIcon}
        title={t('chat.unavailableTitle')}
        message={t('chat.unavailableMessage')}
        action={{ label: t('chat.goToChats'), onPress: () => router.dismissTo('/chats') }}
      />
      {unsentText !== '' && (
        <Card>
          <Text role="heading" variant="rowTitle">
            {t('chat.unsentTitle')}
          </Text>
          <Text color="textMuted">{unsentText}</Text>
          <View style={styles.actions}>
            <Button
              isSmall
              variant="destructive"
              label={t('chat.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
              style={styles.action}
            />
            <Button
              isSmall
              variant="secondary"
              label={t('chat.copy')}
              onPress={() => copyText(unsentText)}
              style={styles.action}
            />
          </View>
        </Card>
      )}
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title={t('chat.deleteUnsentTitle')}
        message={t('chat.deleteUnsentMessage')}
        confirmLabel={t('chat.delete')}
        onConfirm={deleteUnsentMessages}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
