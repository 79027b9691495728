import * as z from 'zod';

import {CONTENT_SCHEMAS, CONTENT_TYPES} from '../content/contentTypes';
import {municipalitySchema} from '../municipality/municipality';
import {idSchema} from '../validation/fields';

export const SYNC_PAGE_SIZE = 2000;

export const syncPageSchema = z.object({
  /** Opaque. Pass it as `since` in the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The server does not know the `since` cursor. This page starts a full download that replaces all stored content. */
  isReset: z.boolean(),
  /** Null when it has not changed since the `since` cursor. */
  municipality: municipalitySchema.nullable(),
  places: z.array(CONTENT_SCHEMAS.place),
  news: z.array(CONTENT_SCHEMAS.news),
  events: z.array(CONTENT_SCHEMAS.event),
  routes: z.array(CONTENT_SCHEMAS.route),
  tours: z.array(CONTENT_SCHEMAS.tour),
  offers: z.array(CONTENT_SCHEMAS.offer),
  deletedItems: z.array(z.object({type: z.enum(CONTENT_TYPES), id: idSchema})),
});

export type SyncPage = z.output<typeof syncPageSchema>;
