import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { size, spacing } from '@/theme';

import { getSentAt, isStoredMessage, type MessageItem } from '../messageItem';
import { MessageRow } from '../messages/MessageRow';
import type { Chat } from '../types';

/** Within this fraction of the list's height from its end, a new message scrolls into view. */
const AUTOSCROLL_THRESHOLD = 0.2;

/** The scroll target: a search result or quoted message, or without `sequence` the latest one. */
export type MessageFocus = { sequence?: number };

export type ConversationProps = {
  chat: Chat;
  focus: MessageFocus | undefined;
  onFocusSequence: (sequence?: number) => void;
  onSelect: (item: MessageItem) => void;
};

type Props = ConversationProps & {
  items: MessageItem[];
  firstUnreadSequence?: number;
  /** The items end before the chat's latest message. */
  isExcerpt?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  onStartReached: () => void;
  onEndReached?: () => void;
};

function findSequenceIndex(items: MessageItem[], sequence: number | undefined): number | undefined {
  const index = items.findLastIndex((item) => isStoredMessage(item) && item.sequence === sequence);
  return index < 0 ? undefined : index;
}

function getAuthorId(item: MessageItem | undefined): string | undefined {
  return item && isStoredMessage(item) && item.kind !== 'system' ? item.sender.id : undefined;
}

function isScrolledUp({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return (
    contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + AUTOSCROLL_THRESHOLD)
  );
}

export function MessageList({
  chat,
  items,
  focus,
  firstUnreadSequence,
  isExcerpt,
  header,
  footer,
  onFocusSequence,
  onSelect,
  ...boundaryProps
}: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasScrolledUp, setHasScrolledUp] = useState(false);
  const heightRef = useRef(0);
  const targetIndex = findSequenceIndex(items, focus?.sequence ?? firstUnreadSequence);

  const scrollToTarget = useEffectEvent(() => {
    if (targetIndex !== undefined) void listRef.current?.scrollToIndex({ index: targetIndex });
    else if (focus) listRef.current?.scrollToEnd({ animated: false });
  });
  useEffect(() => {
    if (hasLayout) scrollToTarget();
  }, [focus, hasLayout]);

  /** Keeps the latest message in view when the keyboard or the composer takes space from the list. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height > 0 && layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk && !hasScrolledUp && !isExcerpt)
      listRef.current?.scrollToEnd({ animated: false });
  }

  function renderRow(item: MessageItem, index: number) {
    const previous = items[index - 1];
    const sequence = isStoredMessage(item) ? item.sequence : Infinity;
    return (
      <MessageRow
        item={item}
        isGroup={chat.kind === 'group'}
        isFirstOfDay={!previous || !isSameDay(getSentAt(previous), getSentAt(item))}
        isFirstOfSender={getAuthorId(previous) !== getAuthorId(item)}
        isFirstUnread={sequence === firstUnreadSequence}
        isFocused={sequence === focus?.sequence}
        isRead={sequence <= chat.peerReadSequence}
        onSelect={onSelect}
        onQuotePress={onFocusSequence}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (isStoredMessage(item) ? item.kind : 'text')}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialScrollIndex={targetIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isExcerpt ? undefined : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onLayout={handleLayout}
        onLoad={() => setHasLayout(true)}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setHasScrolledUp(isScrolledUp(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        {...boundaryProps}
      />
      {(hasScrolledUp || isExcerpt) && (
        <View style={styles.latestButton}>
          <IconButton
            icon={ChevronDownIcon}
            color="primary"
            label={t('chat.showLatest')}
            onPress={onFocusSequence}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', right: size.screenInset, bottom: spacing.md },
});
