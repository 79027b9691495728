import {
  type ContentLink,
  LINK_TARGET_TYPES,
} from '@townbell/domain/content/news';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterChips} from '../../ui/FilterChips';
import {ItemList} from '../../ui/lists/ItemList';
import {SearchField} from '../../ui/SearchField';
import {Stack} from '../../ui/Stack';
import {EmptyState} from '../../ui/states/EmptyState';
import {ContentRow} from '../content/ContentRow';
import {NoMatchState} from '../portal/NoMatchState';
import {useContentSearch} from '../search/useContentSearch';

interface LinkPickerProps {
  excludedLinks: readonly ContentLink[];
  onSelect: (link: ContentLink) => void;
}

/** Searches the synced content, which is what residents can open. */
export function LinkPicker({excludedLinks, onSelect}: LinkPickerProps) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedType, setSelectedType] = useState<
    ContentLink['targetType'] | null
  >(null);
  const search = useDeferredValue(searchText.trim());
  const {groups, indexQuery} = useContentSearch(search, LINK_TARGET_TYPES);
  const choices = (selectedType ? [selectedType] : LINK_TARGET_TYPES).flatMap(
    type =>
      (groups.find(group => group.type === type)?.entries ?? [])
        .filter(
          ({id}) =>
            !excludedLinks.some(
              link => link.targetType === type && link.targetId === id,
            ),
        )
        .map(({id, title}) => ({type, id, title})),
  );

  function clearFilters() {
    setSearchText('');
    setSelectedType(null);
  }

  return (
    <Stack gap="xs" fill>
      <Stack gutter>
        <SearchField
          placeholder={t('newsEditor.links.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Stack>
      <FilterChips
        accessibilityLabel={t('search.resultType')}
        options={LINK_TARGET_TYPES.map(type => ({
          value: type,
          label: t(`search.groups.${type}`),
        }))}
        value={selectedType}
        onChange={setSelectedType}
      />
      <ItemList
        // A new key resets the scroll position.
        key={selectedType}
        items={choices}
        query={indexQuery}
        getKey={({type, id}) => `${type}:${id}`}
        renderItem={choice => (
          <ContentRow
            {...choice}
            showsType={selectedType === null}
            onPress={() =>
              onSelect({targetType: choice.type, targetId: choice.id})
            }
          />
        )}
        emptyState={
          search ? (
            <NoMatchState search={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="link-outline"
              title={t('newsEditor.links.emptyTitle')}
              message={t('newsEditor.links.emptyMessage')}
            />
          )
        }
      />
    </Stack>
  );
}
