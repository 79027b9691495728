import type {BoundingBox} from '@townbell/domain/geo/boundingBox';
import type {DeviceReport} from '@townbell/domain/reports/report';
import {createReportFormSchema} from '@townbell/domain/reports/reportInput';
import type {FieldErrors} from '@townbell/domain/validation/fieldErrors';
import * as z from 'zod';

import type {ApiErrorCode} from '../../../services/api/ApiError';

export function createReportValuesSchema(boundingBox: BoundingBox) {
  return createReportFormSchema(boundingBox).safeExtend({
    photoPaths: z.array(z.string()),
  });
}

type ReportValuesSchema = ReturnType<typeof createReportValuesSchema>;
export type ReportValues = z.input<ReportValuesSchema>;
export type ValidReportValues = z.output<ReportValuesSchema>;

interface LocalReportBase {
  /** For a subscription, the id of the report on the server. */
  localId: string;
  /** The instant by which My Reports sorts. */
  listedAt: string;
}

/** The autosaved content of the Report tab. My Reports does not list it. */
export interface ComposingReport extends LocalReportBase {
  state: 'composing';
  values: Partial<ReportValues>;
}

export interface QueuedReport extends LocalReportBase {
  state: 'queued';
  values: ValidReportValues;
}

/** A report that the server refused, or lost in a restore. */
export interface DraftReport extends LocalReportBase {
  state: 'draft';
  values: ReportValues;
  refusal: {code: ApiErrorCode | 'lost_by_server'; fieldErrors: FieldErrors};
}

/** The stored copy of a report on the server. */
export interface SentReport extends LocalReportBase {
  state: 'sent';
  report: DeviceReport;
  photoPaths: string[];
  /** Identifies the device secret under which the server had the report. */
  ownerKey?: string;
}

export type EditableReport = ComposingReport | DraftReport;
export type ListedReport = QueuedReport | DraftReport | SentReport;
export type LocalReport = ComposingReport | ListedReport;

export function getPhotoPaths(report: LocalReport): string[] {
  return report.state === 'sent'
    ? report.photoPaths
    : (report.values.photoPaths ?? []);
}

export function isSubscription(report: LocalReport): boolean {
  return report.state === 'sent' && report.report.relation === 'subscriber';
}
