import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Banner} from '../Banner';
import {getErrorMessage} from '../format/getErrorMessage';
import {useContentStyle} from '../screens/useContentStyle';
import {
  type RefreshProps,
  useRefreshControl,
} from '../screens/useRefreshControl';
import {Spinner} from '../Spinner';
import {Stack} from '../Stack';
import {ErrorState} from '../states/ErrorState';
import type {QueryState} from '../states/queryState';
import {ListSkeleton} from '../states/Skeleton';

/** An infinite query also has the paging members. */
interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface ItemListProps<Item> extends RefreshProps {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  emptyState: ReactElement;
  query?: ListQueryState;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The virtualised body of a screen, with its loading, error and empty states, pull to refresh and paging. */
export function ItemList<Item>({
  ref,
  items = [],
  renderItem,
  getKey,
  emptyState,
  query,
  header,
  footer,
  ...refreshProps
}: ItemListProps<Item>) {
  const {t} = useTranslation();
  const contentStyle = useContentStyle('none');
  const refreshControl = useRefreshControl(refreshProps);
  const hasFailed = Boolean(query?.error);
  const errorBanner = query && hasFailed && items.length > 0 && (
    <Banner
      isAlert
      tone="warning"
      message={getErrorMessage(query.error, t)}
      action={{
        label: t('common.retry'),
        onPress: () => {
          if (query.isFetchNextPageError) query.fetchNextPage?.();
          else query.refetch();
        },
      }}
    />
  );
  const isPageError = query?.isFetchNextPageError ?? false;
  const refreshError = !isPageError && errorBanner;
  const pagingStatus = isPageError
    ? errorBanner
    : query?.hasNextPage && !hasFailed && <Spinner />;

  function renderEmptyList() {
    if (query?.isPending) return <ListSkeleton />;
    if (query?.error)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    return emptyState;
  }

  function fetchNextPage() {
    if (query?.hasNextPage && !query.isFetching && !hasFailed)
      query.fetchNextPage?.();
  }

  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => renderItem(item, index)}
      ListHeaderComponent={
        header || refreshError ? (
          <Stack>
            {header}
            {refreshError}
          </Stack>
        ) : null
      }
      ListFooterComponent={
        footer || pagingStatus ? (
          <Stack>
            {pagingStatus}
            {footer}
          </Stack>
        ) : null
      }
      ListEmptyComponent={renderEmptyList()}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      onEndReached={fetchNextPage}
      refreshControl={refreshControl}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  separator: {height: spacing.md},
  footer: {paddingTop: spacing.md},
});
