import type {ListPage} from '@townbell/domain/api/listPage';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import type * as z from 'zod';

import type {SessionKind} from '../../auth/sessionSlice';
import {usePortalList} from '../../services/query/usePortalList';
import type {PortalQueryOptions} from '../../services/query/usePortalQuery';
import {spacing} from '../../styles/tokens';
import type {Action} from '../../ui/action';
import {Button} from '../../ui/Button';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {SearchField} from '../../ui/SearchField';
import {Stack} from '../../ui/Stack';
import {useDebouncedValue} from '../../ui/useDebouncedValue';
import {NoMatchState} from './NoMatchState';

const SEARCH_DELAY_MS = 200;

interface PortalListScreenProps<Item> {
  kind: SessionKind;
  title: string;
  path: string;
  pageSchema: z.ZodType<ListPage<Item>>;
  query?: PortalQueryOptions['query'];
  /** Without it, the list has no search field. */
  searchPlaceholder?: string;
  /** Fixed below the search field, inside the gutter. */
  filters?: ReactNode;
  /** Scrolls with the items. */
  header?: ReactNode;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  addAction?: Action;
  /** One or two IconButtons. */
  action?: ReactNode;
}

/** A paged list of the API with a search field and an add button. */
export function PortalListScreen<Item>({
  kind,
  title,
  path,
  pageSchema,
  query,
  searchPlaceholder,
  filters,
  header,
  renderItem,
  emptyState,
  addAction,
  action,
}: PortalListScreenProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const {items, listQuery} = usePortalList(kind, path, pageSchema, {
    query: {...query, search: search || undefined},
  });
  // The error state has the screen's one filled button.
  const addVariant =
    listQuery.error && items.length === 0 ? 'tinted' : 'filled';

  return (
    <StackScreen
      title={title}
      action={action}
      bottomBar={
        addAction && (
          <Button fill variant={addVariant} icon="add" {...addAction} />
        )
      }>
      <Stack gutter style={styles.controls}>
        {searchPlaceholder ? (
          <SearchField
            placeholder={searchPlaceholder}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : null}
        {filters}
      </Stack>
      <ItemList
        items={items}
        query={listQuery}
        header={header}
        renderItem={renderItem}
        onRefresh={listQuery.refetch}
        emptyState={
          search ? (
            <NoMatchState search={search} onClear={() => setSearchText('')} />
          ) : (
            emptyState
          )
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({controls: {paddingBottom: spacing.xs}});
