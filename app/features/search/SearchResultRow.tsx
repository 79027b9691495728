import {memo} from 'react';

import {ContentRow} from '../content/ContentRow';
import {useOpenContent} from '../content/useOpenContent';
import type {SearchEntry} from './searchContent';

/** Memoized, because most results are still listed after the next keystroke. */
export const SearchResultRow = memo(function SearchResultRow({
  type,
  id,
  title,
}: Pick<SearchEntry, 'type' | 'id' | 'title'>) {
  const openContent = useOpenContent();
  return (
    <ContentRow
      type={type}
      id={id}
      title={title}
      onPress={() => openContent(type, id)}
    />
  );
});
