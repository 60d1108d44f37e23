import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { size, spacing } from '@/theme';

import { ListGroupRow } from './ListGroup';
import { SectionHeader } from './Section';
import { Spinner } from './Spinner';

type Props<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Adjacent items with the same title share a card under that title. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactElement;
  emptyView?: ReactElement;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
};

/** A virtualized list of cards with pull to refresh, for a `Screen` that is not scrollable. */
export function GroupedList<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  emptyView,
  onEndReached,
  isLoadingMore,
}: Props<Item>) {
  const refreshControl = useRefreshControl();

  function renderRow(item: Item, index: number) {
    const title = getSectionTitle?.(item);
    const isInSection = (neighbour: Item | undefined) =>
      neighbour !== undefined && getSectionTitle?.(neighbour) === title;
    const isFirst = !isInSection(items[index - 1]);
    return (
      <>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        <ListGroupRow isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
          {renderItem(item)}
        </ListGroupRow>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={isLoadingMore ? <Spinner /> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenInset, paddingBottom: spacing.lg },
});
