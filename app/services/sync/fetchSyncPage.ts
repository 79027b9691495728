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
import {parseResponseBody} from '../api/responseBody';
import {serializeContentRow} from '../content/contentRows';
import {getContentSchema} from '../content/contentSchema';
import {mapContentTypes} from '../content/mapContentTypes';
import {mapInTimeSlices} from '../timeSlicing';

const PAGE_TIMEOUT_MS = MS_PER_MINUTE;
const REQUEST_LINE = 'GET /sync';

/** Leaves the items to be validated in time slices, and accepts deletions of types that a newer server added. */
const envelopeSchema = syncPageSchema.extend({
  places: z.array(z.unknown()),
  news: z.array(z.unknown()),
  events: z.array(z.unknown()),
  routes: z.array(z.unknown()),
  tours: z.array(z.unknown()),
  offers: z.array(z.unknown()),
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
  const {cursor, hasMore, isReset, municipality, deletedItems} = envelope;
  if (hasMore && !isReset && cursor === since) {
    throw new ApiError(
      'internal_error',
      `${REQUEST_LINE} returned hasMore without advancing cursor (${cursor})`,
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
  const rows = await mapInTimeSlices(
    entries,
    ({type, body}) => {
      const item = parseResponseBody(getContentSchema(type), body, REQUEST_LINE);
      return {type, serializedRow: serializeContentRow(type, item)};
    },
    lifecycle,
  );
  for (const {type, serializedRow} of rows) {
    changesByType[type].serializedRows.push(serializedRow);
  }

  const entryCount = rows.length + deletedItems.length;
  return {cursor, hasMore, isReset, municipality, changesByType, entryCount};
}
