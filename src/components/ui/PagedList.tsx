import { FlashList } from '@shopify/flash-list';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  Fragment,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../api/paging';
import { spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/lists/usePullToRefresh';
import { useStayAtTop } from '../../hooks/lists/useStayAtTop';
import PagedListFooter from './PagedListFooter';
import QueryFallback from './QueryFallback';
import SavedResultsBanner from './SavedResultsBanner';

export type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<{ items: Item[] }>
>;

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem(item: Item, index: number, items: Item[]): ReactNode;
  getItemKey(item: Item): string;
  emptyState: ReactElement | null;
  /** The skeleton of one row. */
  skeleton: ReactNode;
  skeletonHeader?: ReactElement;
  /** Scrolls with the rows, and is shown in every state. */
  header?: ReactElement | null;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  /** Defaults to `query.refetch`. */
  onRefresh?(): Promise<unknown>;
};

const SKELETON_ROW_KEYS = [1, 2, 3, 4];

export default function PagedList<Item>({
  query,
  renderItem,
  getItemKey,
  emptyState,
  skeleton,
  skeletonHeader,
  header,
  scrollResetKey,
  onRefresh = query.refetch,
}: Props<Item>) {
  // A row whose rank changes between two requests can be in both pages.
  const items = useMemo(() => {
    const allItems = query.data?.pages.flatMap(page => page.items) ?? [];
    return [
      ...new Map(allItems.map(item => [getItemKey(item), item])).values(),
    ];
  }, [query.data, getItemKey]);
  const refreshProps = usePullToRefresh(onRefresh, query.isEnabled);
  const { listRef, handleScroll } = useStayAtTop<Item>(
    items.length > 0 ? getItemKey(items[0]) : undefined,
  );

  useEffect(() => listRef.current?.scrollToTop(), [listRef, scrollResetKey]);

  const fallback = (
    <QueryFallback
      query={query}
      skeleton={
        <>
          {skeletonHeader}
          {SKELETON_ROW_KEYS.map(key => (
            <Fragment key={key}>{skeleton}</Fragment>
          ))}
        </>
      }
    />
  );

  return (
    <View style={styles.container}>
      <SavedResultsBanner query={query} />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <View style={styles.row}>{renderItem(item, index, items)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyState : fallback}
        ListFooterComponent={
          <PagedListFooter query={query} skeleton={skeleton} />
        }
        // A page that failed waits for the footer's Retry button.
        onEndReached={
          query.isFetchNextPageError ? undefined : () => loadNextPage(query)
        }
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
  row: { paddingBottom: spacing.md },
});
