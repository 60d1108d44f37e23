import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/MessageBubble';
import { Text } from '@/components/Text';
import { FileAttachment } from '@/features/files';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/theme';

import { outbox } from '../state/outbox';
import type { MessageContent } from '../types';
import { MessageQuote } from './MessageQuote';
import { splitLinks } from './splitLinks';

type Props = {
  content: MessageContent;
  isOwn: boolean;
  isFilled: boolean;
  isDeleted: boolean;
  footer: ReactNode;
  onLongPress: () => void;
  onQuotePress: (sequence: number) => void;
};

function LinkedText({
  body,
  isFilled,
  onLongPress,
}: { body: string } & Pick<Props, 'isFilled' | 'onLongPress'>) {
  const { t } = useTranslation();
  return (
    <Text color={isFilled ? 'onPrimary' : 'text'}>
      {splitLinks(body).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={isFilled ? 'onPrimary' : 'primary'}
            onPress={() => void Linking.openURL(url).catch(() => showToast(t('chat.linkFailed')))}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function ContentBubble({
  content,
  isOwn,
  isFilled,
  isDeleted,
  footer,
  onLongPress,
  onQuotePress,
}: Props) {
  const { t } = useTranslation();
  const { id, chatId, body, file, replyToSequence } = content;

  function renderContent() {
    if (body) return <LinkedText body={body} isFilled={isFilled} onLongPress={onLongPress} />;
    if (file)
      return (
        <FileAttachment
          file={file}
          onLongPress={onLongPress}
          onCancel={() => outbox.removeEntry(id)}
        />
      );
    return <Text color="textMuted">{t(isDeleted ? 'chat.deleted' : 'chat.unsupported')}</Text>;
  }

  return (
    <MessageBubble isOwn={isOwn} isFilled={isFilled} style={file?.image && styles.photoBubble}>
      {replyToSequence !== undefined && !isDeleted && (
        <MessageQuote
          chatId={chatId}
          sequence={replyToSequence}
          onPress={onQuotePress}
          onLongPress={onLongPress}
        />
      )}
      <View style={file?.image ? styles.column : styles.line}>
        <View style={styles.content}>{renderContent()}</View>
        {footer}
      </View>
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  photoBubble: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  column: { gap: spacing.xs },
  // The time shares the line of a short message, and wraps below a long one.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  content: { maxWidth: '100%', flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
