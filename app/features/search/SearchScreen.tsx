import {getSearchTerms} from '@townbell/domain/search/searchText';
import {memo, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {BackButton} from '../../ui/screens/BackButton';
import {Screen} from '../../ui/screens/Screen';
import {SearchField} from '../../ui/SearchField';
import {Row, Stack} from '../../ui/Stack';
import {SearchResults} from './SearchResults';
import {SearchSuggestions} from './SearchSuggestions';
import {useContentSearch} from './useContentSearch';

export function SearchScreen() {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  // Rendering the results must not delay the echo of a keystroke.
  const query = useDeferredValue(text);

  return (
    <Screen
      header={
        <Row gap="none" style={styles.header}>
          <BackButton />
          <Stack fill>
            <SearchField
              autoFocus
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={setText}
            />
          </Stack>
        </Row>
      }>
      <SearchBody query={query} onTextChange={setText} />
    </Screen>
  );
}

/** Memoized, or each keystroke would first render the previous results again. */
const SearchBody = memo(function SearchBody({
  query,
  onTextChange,
}: {
  query: string;
  onTextChange: (text: string) => void;
}) {
  const {groups, indexQuery} = useContentSearch(query);

  if (getSearchTerms(query).length === 0)
    return <SearchSuggestions onSelect={onTextChange} />;
  return (
    <SearchResults
      query={query}
      groups={groups}
      indexQuery={indexQuery}
      onClear={() => onTextChange('')}
    />
  );
});

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.gutter,
  },
});
