import * as z from 'zod';

import {createListPageSchema, listQuerySchema} from '../api/listPage';
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
} from '../validation/fields';
import {privateReportSchema} from './report';
import {staffHistoryEntrySchema} from './reportHistory';
import {
  REPORT_STATUSES,
  reportStatusSchema,
  STAFF_SET_STATUSES,
} from './reportStatus';

export const STAFF_TEXT_MAX_LENGTH = 2000;
export const MAX_REPORT_PIN_COUNT = 5000;

const staffTextSchema = createTextSchema(1, STAFF_TEXT_MAX_LENGTH);

const inboxReportSchema = privateReportSchema.extend({
  /** The reporter plus each subscribed device. */
  affectedCount: z.int(),
});

export const staffReportSchema = inboxReportSchema.extend({
  /** Oldest first. */
  history: z.array(staffHistoryEntrySchema),
});

/** `search` matches the reference number, the description and the contact details. */
export const inboxQuerySchema = listQuerySchema.extend({
  status: z.enum([...REPORT_STATUSES, 'open']).optional(),
});

export const inboxFilterSchema = inboxQuerySchema.pick({
  status: true,
  search: true,
});

/** The response of `GET /staff/reports`, newest first. */
export const inboxPageSchema = createListPageSchema(inboxReportSchema).extend({
  /** The number of reports that match `search`, whatever the `status` filter. */
  counts: z.record(reportStatusSchema, z.int()),
});

const reportPinSchema = privateReportSchema.pick({
  id: true,
  referenceNumber: true,
  category: true,
  status: true,
  lat: true,
  lon: true,
});

/** The response of `GET /staff/reports/map`. */
export const inboxMapSchema = z.object({
  items: z.array(reportPinSchema),
  /** More than MAX_REPORT_PIN_COUNT reports match, and `items` has the newest. */
  isTruncated: z.boolean(),
});

/** The body of `PATCH /reports/:id`. An absent field or a blank reply changes nothing. */
export const reportChangeSchema = z.object({
  status: z.enum(STAFF_SET_STATUSES).optional(),
  staffReply: createOptionalSchema(staffTextSchema),
});

/** A request that repeats an earlier one, including this key, has no effect. Other values under the same key are stored. */
const idempotencyShape = {idempotencyKey: z.guid().optional()};

export const reportNoteInputSchema = z.object({
  ...idempotencyShape,
  text: staffTextSchema,
});

export const reportForwardInputSchema = z.object({
  ...idempotencyShape,
  recipientEmail: emailSchema,
  text: createOptionalSchema(staffTextSchema),
  includesContact: z.boolean().default(false),
});

export const erasureQuerySchema = z.object({
  /** `reporter` also covers the other reports from the same device or with the same e-mail address. */
  scope: z.enum(['report', 'reporter']).default('report'),
});

export type InboxReport = z.output<typeof inboxReportSchema>;
export type StaffReport = z.output<typeof staffReportSchema>;
export type InboxQuery = z.output<typeof inboxQuerySchema>;
export type InboxFilter = z.output<typeof inboxFilterSchema>;
export type InboxPage = z.output<typeof inboxPageSchema>;
export type ReportPin = z.output<typeof reportPinSchema>;
export type InboxMap = z.output<typeof inboxMapSchema>;
export type ReportChange = z.output<typeof reportChangeSchema>;
export type ReportNoteInput = z.output<typeof reportNoteInputSchema>;
export type ReportForwardInput = z.output<typeof reportForwardInputSchema>;
export type ErasureScope = z.output<typeof erasureQuerySchema>['scope'];
