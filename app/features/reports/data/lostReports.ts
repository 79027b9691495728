import type {DeviceReport} from '@townbell/domain/reports/report';
import {isOpenStatus} from '@townbell/domain/reports/reportStatus';

import type {AppServices} from '../../../services/appServices';
import type {DraftReport, ListedReport, QueuedReport} from './localReport';

/** Enough hex digits to tell two secrets apart, and too few to help in guessing one. */
const OWNER_KEY_LENGTH = 8;

export async function getOwnerKey({
  getDeviceIdentity,
}: AppServices): Promise<string> {
  return (await getDeviceIdentity()).deviceSecret.slice(0, OWNER_KEY_LENGTH);
}

/** Staff may have erased the report since the last refresh, so only the reporter sends personal data again. */
function recoverReport(
  storedReport: ListedReport,
  ownerKey: string,
): QueuedReport | DraftReport | null {
  // The server lists no report of an earlier secret, although it still has them.
  if (storedReport.state !== 'sent' || storedReport.ownerKey !== ownerKey)
    return null;
  const {localId, listedAt, report, photoPaths} = storedReport;
  if (
    report.relation !== 'reporter' ||
    report.erasedAt !== null ||
    !isOpenStatus(report.status)
  )
    return null;

  const {category, description, lat, lon, contactName, contactEmail} = report;
  const values = {
    category,
    description,
    lat,
    lon,
    contactName,
    contactEmail,
    photoPaths,
  };
  const hasPersonalData =
    contactName !== null || contactEmail !== null || photoPaths.length > 0;
  return hasPersonalData
    ? {
        state: 'draft',
        localId,
        listedAt,
        values,
        refusal: {code: 'lost_by_server', fieldErrors: {}},
      }
    : {state: 'queued', localId, listedAt, values};
}

/** Returns the next state of each open report that the server acknowledged and no longer has, as after a restore. */
export function recoverLostReports(
  storedReports: ListedReport[],
  serverReports: DeviceReport[],
  ownerKey: string,
): (QueuedReport | DraftReport)[] {
  const serverLocalIds = new Set(
    serverReports
      .filter(report => report.relation === 'reporter')
      .map(report => report.localId),
  );
  return storedReports
    .filter(report => !serverLocalIds.has(report.localId))
    .flatMap(report => recoverReport(report, ownerKey) ?? []);
}
