import * as z from 'zod';

import {createListPageSchema} from '../api/listPage';
import {instantSchema} from '../validation/fields';
import {publicReportSchema} from './publicReport';
import {historyEntrySchema} from './reportHistory';

/** The fields that the reporter and staff both see, with the exact position and time. */
export const privateReportSchema = publicReportSchema.extend({
  /** The town year and a serial number, such as `2027-0142`. */
  referenceNumber: z.string(),
  description: z.string(),
  /** API paths that need the reporter's or a staff member's Bearer token. `getMediaPath` selects a size. */
  photoUrls: z.array(z.string()),
  contactName: z.string().nullable(),
  contactEmail: z.string().nullable(),
  /** The latest reply. */
  staffReply: z.string().nullable(),
  /** When the contact details and photos were removed. */
  erasedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});

/** The response of `POST /reports`. */
export const ownReportSchema = privateReportSchema.extend({
  relation: z.literal('reporter'),
  localId: z.string(),
  /** Null after erasure. */
  deviceId: z.string().nullable(),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
});

const subscribedReportSchema = publicReportSchema.extend({
  relation: z.literal('subscriber'),
});

const deviceReportSchema = z.discriminatedUnion('relation', [
  ownReportSchema,
  subscribedReportSchema,
]);

/** The response of `GET /reports`, newest first. */
export const deviceReportPageSchema = createListPageSchema(deviceReportSchema);

export type PrivateReport = z.output<typeof privateReportSchema>;
export type OwnReport = z.output<typeof ownReportSchema>;
export type SubscribedReport = z.output<typeof subscribedReportSchema>;
export type DeviceReport = z.output<typeof deviceReportSchema>;

export function formatReferenceNumber(
  year: number,
  serialNumber: number,
): string {
  return `${year}-${String(serialNumber).padStart(4, '0')}`;
}
