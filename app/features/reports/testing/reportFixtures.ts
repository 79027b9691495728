import type {
  DeviceReport,
  OwnReport,
  SubscribedReport,
} from '@townbell/domain/reports/report';
import type {ReportInput} from '@townbell/domain/reports/reportInput';
import {TEST_NOW, TOWN_CENTER} from '@townbell/domain/testing/builders';
import {
  buildOwnReport,
  buildUuid,
} from '@townbell/domain/testing/reportBuilders';

import type {AppServices} from '../../../services/appServices';
import type {StubRequest, StubServer} from '../../../testing/stubServer';
import type {
  DraftReport,
  SentReport,
  ValidReportValues,
} from '../data/localReport';
import {getListedReports} from '../data/reportQueries';

export function buildReportValues(
  overrides: Partial<ValidReportValues> = {},
): ValidReportValues {
  return {
    ...TOWN_CENTER,
    category: 'street_lighting',
    description: 'The lamp at the bus stop is out.',
    contactName: null,
    contactEmail: null,
    photoPaths: [],
    ...overrides,
  };
}

export function buildDraftReport(
  overrides: Partial<DraftReport> = {},
): DraftReport {
  return {
    state: 'draft',
    localId: buildUuid(),
    listedAt: TEST_NOW.toISOString(),
    values: buildReportValues(),
    refusal: {code: 'daily_limit_reached', fieldErrors: {}},
    ...overrides,
  };
}

export function buildSubscribedReport(
  overrides: Partial<SubscribedReport> = {},
): SubscribedReport {
  return {
    ...TOWN_CENTER,
    relation: 'subscriber',
    id: buildUuid(),
    category: 'street_lighting',
    status: 'received',
    createdAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildSentReport(
  report: DeviceReport,
  photoPaths: string[] = [],
): SentReport {
  const localId = report.relation === 'reporter' ? report.localId : report.id;
  return {
    state: 'sent',
    localId,
    listedAt: report.createdAt,
    report,
    photoPaths,
  };
}

export function getUploadedReport({body}: StubRequest): ReportInput {
  return JSON.parse((body as FormData).get('report') as string) as ReportInput;
}

export function stubAcceptedUploads(server: StubServer): void {
  server.stubRoute('POST /reports', request => {
    const body: OwnReport = buildOwnReport(getUploadedReport(request));
    return {status: 201, body};
  });
}

export function stubReportList(
  server: StubServer,
  items: DeviceReport[],
): void {
  server.stubRoute('GET /reports', {body: {items, nextCursor: null}});
}

export function getListedStates({platform}: AppServices): string[] {
  return getListedReports(platform.database).map(report => report.state);
}
