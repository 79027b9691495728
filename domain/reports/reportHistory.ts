import * as z from 'zod';

import {instantSchema} from '../validation/fields';
import {reportStatusSchema} from './reportStatus';

const entryShape = {id: z.int(), createdAt: instantSchema};
/** `authorName` is null for an entry that no staff member made. */
const authorShape = {authorName: z.string().nullable()};

const statusEntrySchema = z.object({
  ...entryShape,
  type: z.literal('status'),
  status: reportStatusSchema,
});
const replyEntrySchema = z.object({
  ...entryShape,
  type: z.literal('reply'),
  text: z.string(),
});

/** The entries that a reporter sees. The first is always the status `submitted`. */
export const historyEntrySchema = z.discriminatedUnion('type', [
  statusEntrySchema,
  replyEntrySchema,
]);

export const staffHistoryEntrySchema = z.discriminatedUnion('type', [
  statusEntrySchema.extend(authorShape),
  replyEntrySchema.extend(authorShape),
  z.object({
    ...entryShape,
    ...authorShape,
    type: z.literal('note'),
    text: z.string(),
  }),
  z.object({
    ...entryShape,
    ...authorShape,
    type: z.literal('forward'),
    recipientEmail: z.string(),
    text: z.string().nullable(),
  }),
  z.object({...entryShape, ...authorShape, type: z.literal('erasure')}),
]);

export type HistoryEntry = z.output<typeof historyEntrySchema>;
export type StaffHistoryEntry = z.output<typeof staffHistoryEntrySchema>;
