import {
  COLLECTION_NAMES,
  CONTENT_TYPES,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import {type SyncPage, syncPageSchema} from '@townbell/domain/sync/syncPage';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import * as z from 'zod';

import type {AppLifecycle} from '../../platform/device';
import type {ApiClient} from '../api/apiClient';
import {ApiError} from '../api/ApiError';
import {serializeContentRow} from '../content/contentRows';
import {getContentSchema} from '../content/contentSchema';
import {mapContentTypes} from '../content/mapContentTypes';
import {mapInTimeSlices} from '../timeSlicing';

const PAGE_TIMEOUT_MS = MS_PER_MINUTE;

const unvalidatedItemsSchema = z.array(z.looseObject({id: z.string()}));

/** Leaves the items to be validated in time slices, and accepts deletions of types that a newer server added. */
const envelopeSchema = syncPageSchema.extend({
  municipality: z.unknown(),
  places: unvalidatedItemsSchema,
  news: unvalidatedItemsSchema,
  events: unvalidatedItemsSchema,
  routes: unvalidatedItemsSchema,
  tours: unvalidatedItemsSchema,
  offers: unvalidatedItemsSchema,
  deletedItems: z.array(z.object({type: z.string(), id: z.string()})),
});

export interface ContentChanges {
  /** Results of `serializeContentRow`. */
  serializedRows: string[];
  deletedIds: string[];
}

/** A validated page, in the form that `storeSyncPage` writes. */
export interface PreparedSyncPage extends Pick<
  SyncPage,
  'cursor' | 'hasMore' | 'isReset' | 'municipality'
> {
  changesByType: Record<ContentType, ContentChanges>;
  entryCount: number;
  hasInvalidMunicipality: boolean;
}

/** A newer server can send values that this version rejects. Such an item counts as deleted, so that no outdated copy stays. */
function addItem(
  changes: ContentChanges,
  type: ContentType,
  body: {id: string},
): void {
  const item = getContentSchema(type).safeParse(body).data;
  if (item) changes.serializedRows.push(serializeContentRow(type, item));
  else changes.deletedIds.push(body.id);
}

export async function fetchSyncPage(
  api: ApiClient,
  lifecycle: AppLifecycle,
  since: string | undefined,
): Promise<PreparedSyncPage> {
  const envelope = await api.get('/sync', envelopeSchema, {
    query: {since},
    timeoutMs: PAGE_TIMEOUT_MS,
  });
  const {cursor, hasMore, isReset, deletedItems} = envelope;
  if (hasMore && !isReset && cursor === since) {
    throw new ApiError(
      'internal_error',
      `GET /sync returned hasMore without advancing cursor (${cursor})`,
    );
  }

  const changesByType = mapContentTypes<ContentChanges>(type => ({
    serializedRows: [],
    deletedIds: deletedItems
      .filter(item => item.type === type)
      .map(item => item.id),
  }));
  const entries = CONTENT_TYPES.flatMap(type =>
    envelope[COLLECTION_NAMES[type]].map(body => ({type, body})),
  );
  await mapInTimeSlices(
    entries,
    ({type, body}) => addItem(changesByType[type], type, body),
    lifecycle,
  );
  const municipality = syncPageSchema.shape.municipality.safeParse(
    envelope.municipality,
  );

  return {
    cursor,
    hasMore,
    isReset,
    municipality: municipality.data ?? null,
    hasInvalidMunicipality: !municipality.success,
    changesByType,
    entryCount: entries.length + deletedItems.length,
  };
}
