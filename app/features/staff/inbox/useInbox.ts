import {
  type InboxFilter,
  inboxPageSchema,
} from '@townbell/domain/reports/staffReport';
import {useState} from 'react';

import {usePortalList} from '../../../services/query/usePortalList';
import {useDebouncedValue} from '../../../ui/useDebouncedValue';
import type {StatusFilter} from './statusFilter';

const SEARCH_DELAY_MS = 200;

export function useInbox() {
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('open');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const filter: InboxFilter = {
    status: statusFilter === 'all' ? undefined : statusFilter,
    search: search || undefined,
  };
  const {items, firstPage, listQuery} = usePortalList(
    'staff',
    '/staff/reports',
    inboxPageSchema,
    {query: filter},
  );

  /** A new search covers every status, so that a reference number also finds a closed report. */
  function changeSearchText(text: string): void {
    if (searchText === '') setStatusFilter('all');
    setSearchText(text);
  }

  function clearFilters(): void {
    setSearchText('');
    setStatusFilter('all');
  }

  return {
    reports: items,
    counts: firstPage?.counts,
    listQuery,
    filter,
    statusFilter,
    setStatusFilter,
    searchText,
    changeSearchText,
    clearFilters,
  };
}
