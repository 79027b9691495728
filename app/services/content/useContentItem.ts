import type {UseQueryResult} from '@tanstack/react-query';
import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';

import type {ApiClient} from '../api/apiClient';
import {hasErrorCode} from '../api/ApiError';
import {useLocalQuery} from '../query/useLocalQuery';
import {useServices} from '../ServicesContext';
import {getContentItem} from './contentQueries';
import {getContentSchema} from './contentSchema';

async function fetchContentItem<Type extends ContentType>(
  api: ApiClient,
  type: Type,
  id: string,
): Promise<ContentByType[Type] | null> {
  try {
    const path = `/content/${type}/${encodeURIComponent(id)}`;
    return await api.get(path, getContentSchema(type));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/**
 * Returns the stored item, or else the server's. `data` is null when the item was deleted or `id` is null. The query
 * fails with an `ApiError` when the item is not stored and the server is unreachable.
 */
export function useContentItem<Type extends ContentType>(
  type: Type,
  id: string | null,
): UseQueryResult<ContentByType[Type] | null> {
  const {api} = useServices();
  return useLocalQuery(['contentItem', type, id], async database => {
    if (id === null) return null;
    return (
      getContentItem(database, type, id) ?? fetchContentItem(api, type, id)
    );
  });
}
