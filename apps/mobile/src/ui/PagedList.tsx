import type { Page } from '@escape-room/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPageItems } from '../api/pageItems';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { SCREEN_GUTTER, spacing } from './theme';
import { useRefreshControl } from './useRefreshControl';

const SKELETON_COUNT = 4;
const DEFAULT_SKELETON_HEIGHT = 72;

interface PagedListProps<Item> {
  /** From usePagedApiQuery. Pass it to OfflineBanner too, which reports a failed refresh. */
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Rows are recycled: a row must not keep state that belongs to one item. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** The placeholder of one row. */
  skeleton?: ReactElement;
  header?: ReactElement;
  Separator?: ComponentType;
  /** Whether the header and the rows have the screen gutter. */
  isPadded?: boolean;
  /** Replaces the refetch of query, for a header that shows other queries. */
  onRefresh?: () => Promise<unknown>;
  onScroll?: (offsetY: number) => void;
  listRef?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <Skeleton height={DEFAULT_SKELETON_HEIGHT} />,
  header,
  Separator,
  isPadded = true,
  onRefresh,
  onScroll,
  listRef,
}: PagedListProps<Item>): ReactElement {
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, refetch, fetchNextPage } =
    query;
  const items = useMemo(() => listPageItems(data), [data]);
  const refreshControl = useRefreshControl(onRefresh ?? refetch);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchNextPageError) return;
    // A query runs one fetch at a time, and FlashList reports the end only once.
    if (query.isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder(): ReactElement {
    if (data) return <View style={styles.message}>{emptyState}</View>;
    if (error) {
      return (
        <View style={styles.message}>
          <ErrorState error={error} onRetry={refetch} />
        </View>
      );
    }
    return (
      <SkeletonGroup style={styles.skeletons}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <View key={index}>{skeleton}</View>
        ))}
      </SkeletonGroup>
    );
  }

  function renderFooter(): ReactElement | null {
    if (isFetchNextPageError) return <ErrorState error={error} onRetry={fetchNextPage} />;
    return hasNextPage && isFetching ? <LoadingState /> : null;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isPadded ? styles.paddedContent : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  paddedContent: { paddingBottom: spacing.xl, paddingHorizontal: SCREEN_GUTTER },
  message: { paddingTop: spacing.xxl },
  skeletons: { paddingTop: spacing.lg },
});
