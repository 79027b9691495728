import {
  type DeviceReport,
  deviceReportPageSchema,
} from '@townbell/domain/reports/report';

import type {AppServices} from '../../../services/appServices';
import {memoizeByOwner} from '../../../services/memoizeByOwner';
import {createSingleFlight} from '../../../services/singleFlight';
import {
  getPhotoPaths,
  isSubscription,
  type ListedReport,
  type SentReport,
} from './localReport';
import {getOwnerKey, recoverLostReports} from './lostReports';
import {getReportMutex} from './reportMutex';
import {downloadMissingPhotos, getPhotoDirectory} from './reportPhotos';
import {getListedReports, writeReports} from './reportQueries';
import {getReportQueue} from './reportQueue';

const PAGE_SIZE = 200;

/** The query that holds the failure of a screen's refresh. Any successful refresh clears it. */
export const REPORT_REFRESH_QUERY_KEY = ['reportRefresh'];

async function fetchDeviceReports({
  deviceApi,
}: AppServices): Promise<DeviceReport[]> {
  const reports: DeviceReport[] = [];
  let cursor: string | undefined;
  do {
    const page = await deviceApi.get('/reports', deviceReportPageSchema, {
      query: {cursor, limit: PAGE_SIZE},
    });
    reports.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return reports;
}

function isErased(report: DeviceReport): boolean {
  return report.relation === 'reporter' && report.erasedAt !== null;
}

function mergeReport(
  report: DeviceReport,
  storedReportsById: Map<string, ListedReport>,
  ownerKey: string,
): SentReport {
  const localId = report.relation === 'reporter' ? report.localId : report.id;
  const storedReport = storedReportsById.get(localId);
  return {
    state: 'sent',
    localId,
    listedAt: storedReport?.listedAt ?? report.createdAt,
    report,
    ownerKey,
    photoPaths:
      storedReport && !isErased(report) ? getPhotoPaths(storedReport) : [],
  };
}

/** The device's own reports are never removed, not even when a restored server no longer has them. */
async function storeDeviceReports(
  services: AppServices,
  reports: DeviceReport[],
): Promise<void> {
  const {database, files} = services.platform;
  const ownerKey = await getOwnerKey(services);
  const storedReports = getListedReports(database);
  const storedReportsById = new Map(
    storedReports.map(report => [report.localId, report]),
  );
  const serverIds = new Set(reports.map(report => report.id));
  const saved = reports
    .map(report => mergeReport(report, storedReportsById, ownerKey))
    .filter(
      report =>
        JSON.stringify(report) !==
        JSON.stringify(storedReportsById.get(report.localId)),
    );
  const deleted = storedReports.filter(
    report => isSubscription(report) && !serverIds.has(report.localId),
  );

  for (const {report, localId} of saved) {
    if (isErased(report)) await files.remove(getPhotoDirectory(localId));
  }
  const recovered = recoverLostReports(storedReports, reports, ownerKey);
  writeReports(services, {saved: [...saved, ...recovered], deleted});
  if (recovered.length > 0)
    void services.jobs.run(getReportQueue(services).send);
}

const getRefresher = memoizeByOwner((services: AppServices) => {
  const downloadPhotos = createSingleFlight(() =>
    downloadMissingPhotos(services),
  );
  return createSingleFlight(async () => {
    await getReportMutex(services)(async () =>
      storeDeviceReports(services, await fetchDeviceReports(services)),
    );
    services.queryClient.setQueriesData(
      {queryKey: REPORT_REFRESH_QUERY_KEY},
      null,
    );
    void services.jobs.run(downloadPhotos);
  });
});

/** Stores the server's state of the device's reports. That also completes a queued report whose response was lost. */
export function refreshReports(services: AppServices): Promise<void> {
  return getRefresher(services)();
}
