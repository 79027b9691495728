import * as z from 'zod';

import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  mediaUrlSchema,
} from '../validation/fields';
import {contentRecordShape} from './contentRecord';

export const LINK_TARGET_TYPES = [
  'place',
  'event',
  'route',
  'tour',
  'offer',
] as const;
export const NEWS_TITLE_MAX_LENGTH = 150;
export const NEWS_BODY_MAX_LENGTH = 20_000;
export const MAX_NEWS_LINK_COUNT = 10;
/** Home shows this many items, so sync never keeps fewer. */
export const LATEST_NEWS_COUNT = 10;

const contentLinkSchema = z.object({
  targetType: z.enum(LINK_TARGET_TYPES),
  targetId: idSchema,
});

export const newsInputSchema = z.object({
  title: createTextSchema(1, NEWS_TITLE_MAX_LENGTH),
  body: createTextSchema(1, NEWS_BODY_MAX_LENGTH),
  imageUrl: createOptionalSchema(mediaUrlSchema),
  links: z.array(contentLinkSchema).max(MAX_NEWS_LINK_COUNT).default([]),
  /** Marks the item as a warning, which Home shows as a banner until this instant. */
  warningExpiresAt: createOptionalSchema(instantSchema),
});

export const newsItemSchema = newsInputSchema.extend({
  ...contentRecordShape,
  publishedAt: instantSchema,
});

export type ContentLink = z.output<typeof contentLinkSchema>;
export type NewsItem = z.output<typeof newsItemSchema>;
