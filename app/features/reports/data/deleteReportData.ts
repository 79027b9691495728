import type {AppServices} from '../../../services/appServices';
import {createEmitter, type Emitter} from '../../../services/emitter';
import {memoizeByOwner} from '../../../services/memoizeByOwner';
import {isSubscription, type ListedReport} from './localReport';
import {getReportMutex} from './reportMutex';
import {REPORT_PHOTO_DIRECTORY} from './reportPhotos';
import {
  getListedReports,
  getReportsByState,
  writeReports,
} from './reportQueries';

const NO_CONTACT = {contactName: null, contactEmail: null};

/** Emits after each deletion, so that a mounted form drops the values that it holds in memory. */
export const getReportDataDeletions = memoizeByOwner<
  AppServices,
  Emitter<void>
>(() => createEmitter());

function removePersonalData(
  localReport: ListedReport,
  now: Date,
): ListedReport {
  if (localReport.state !== 'sent') {
    return {
      ...localReport,
      values: {...localReport.values, ...NO_CONTACT, photoPaths: []},
    };
  }
  const {report} = localReport;
  if (report.relation === 'subscriber') return localReport;
  const erasedAt = report.erasedAt ?? now.toISOString();
  return {
    ...localReport,
    photoPaths: [],
    report: {...report, ...NO_CONTACT, deviceId: null, photoUrls: [], erasedAt},
  };
}

/**
 * Deletes contact details, photos and subscriptions on the server and then on the phone, and empties the Report tab.
 * The server also deletes the push registration. The text of listed reports remains. After a rejection, call it again.
 */
export function deleteReportData(services: AppServices): Promise<void> {
  const {database, files, clock} = services.platform;
  return getReportMutex(services)(async () => {
    await services.deviceApi.delete('/devices/me');
    await files.remove(REPORT_PHOTO_DIRECTORY);
    const reports = getListedReports(database);
    writeReports(services, {
      saved: reports
        .filter(report => !isSubscription(report))
        .map(report => removePersonalData(report, clock.getNow())),
      deleted: [
        ...reports.filter(isSubscription),
        ...getReportsByState(database, 'composing'),
      ],
    });
    getReportDataDeletions(services).emit();
  });
}
