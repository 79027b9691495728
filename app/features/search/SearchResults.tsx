import type {ContentType} from '@townbell/domain/content/contentTypes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterChips} from '../../ui/FilterChips';
import {ItemList} from '../../ui/lists/ItemList';
import {SectionHeader} from '../../ui/SectionHeader';
import {EmptyState} from '../../ui/states/EmptyState';
import type {QueryState} from '../../ui/states/queryState';
import {useAnnouncement} from '../../ui/useAnnouncement';
import type {SearchEntry, SearchGroup} from './searchContent';
import {SearchResultRow} from './SearchResultRow';

/** The entries that each group shows when there are several groups. */
const GROUP_PREVIEW_COUNT = 3;

interface SearchResultsProps {
  query: string;
  groups: readonly SearchGroup[];
  indexQuery: QueryState;
  onClear: () => void;
}

function getListKey(item: SearchGroup | SearchEntry): string {
  return 'entries' in item ? item.type : `${item.type}:${item.id}`;
}

export function SearchResults({
  query,
  groups,
  indexQuery,
  onClear,
}: SearchResultsProps) {
  const {t} = useTranslation();
  const [selectedType, setSelectedType] = useState<ContentType | null>(null);
  const selectedGroup = groups.find(group => group.type === selectedType);
  const shownGroups = selectedGroup ? [selectedGroup] : groups;
  const entryLimit = shownGroups.length > 1 ? GROUP_PREVIEW_COUNT : Infinity;
  const resultCount = groups.reduce(
    (count, group) => count + group.entries.length,
    0,
  );
  useAnnouncement(
    indexQuery.isPending ? null : t('search.resultCount', {count: resultCount}),
  );

  function renderItem(item: SearchGroup | SearchEntry) {
    if (!('entries' in item)) {
      return (
        <SearchResultRow type={item.type} id={item.id} title={item.title} />
      );
    }
    const title = t(`search.groups.${item.type}`);
    const count = item.entries.length;
    if (count <= entryLimit)
      return (
        <SectionHeader
          title={title}
          detail={t('search.resultCount', {count})}
        />
      );
    return (
      <SectionHeader
        title={title}
        action={{
          label: t('search.showAll', {total: count}),
          onPress: () => setSelectedType(item.type),
        }}
      />
    );
  }

  return (
    <>
      {groups.length > 1 && (
        <FilterChips
          accessibilityLabel={t('search.resultType')}
          options={groups.map(({type}) => ({
            value: type,
            label: t(`search.groups.${type}`),
          }))}
          value={selectedGroup?.type ?? null}
          onChange={setSelectedType}
        />
      )}
      <ItemList
        // A new key resets the scroll position.
        key={selectedGroup?.type}
        query={indexQuery}
        items={shownGroups.flatMap(group => [
          group,
          ...group.entries.slice(0, entryLimit),
        ])}
        getKey={getListKey}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle', {query: query.trim()})}
            message={t('search.emptyMessage')}
            action={{label: t('search.newSearch'), onPress: onClear}}
            actionVariant="tinted"
          />
        }
      />
    </>
  );
}
