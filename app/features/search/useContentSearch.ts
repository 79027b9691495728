import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../locales/useLocale';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {SEARCH_TYPES, searchContent} from './searchContent';
import {getSearchIndex} from './searchIndex';

/** Searches the stored content. The index is read once for each language and sync; `types` must be a constant. */
export function useContentSearch(query: string, types = SEARCH_TYPES) {
  const {t} = useTranslation();
  const now = useNow();
  const indexQuery = useLocalQuery(['searchIndex', useLocale()], database =>
    getSearchIndex(database, t),
  );
  const index = indexQuery.data;
  const groups = useMemo(
    () => (index ? searchContent(index, query, now, types) : []),
    [index, query, now, types],
  );
  return {groups, indexQuery};
}
