import type {
  AppServices,
  HeadlessPlatform,
} from '../../../services/appServices';
import {reducePhoto} from '../../../services/media/reducePhoto';
import type {SentReport} from './localReport';
import {getLocalReport, getReportsByState, writeReports} from './reportQueries';

export const REPORT_PHOTO_DIRECTORY = 'report-photos';

export function getPhotoDirectory(localId: string): string {
  return `${REPORT_PHOTO_DIRECTORY}/${localId}`;
}

/** Reduces a picked photo and copies it to permanent storage. Returns its path. */
export async function storeReportPhoto(
  {photos, files, device}: HeadlessPlatform,
  localId: string,
  uri: string,
): Promise<string> {
  const photo = await reducePhoto(photos, uri);
  const path = `${getPhotoDirectory(localId)}/${device.createUuid()}.jpg`;
  await files.importFile(photo.uri, path);
  return path;
}

function getPhotoUrls({report}: SentReport): string[] {
  return report.relation === 'reporter' ? report.photoUrls : [];
}

async function downloadPhotos(
  services: AppServices,
  sentReport: SentReport,
): Promise<void> {
  const {apiUrl, database, files} = services.platform;
  const {deviceSecret} = await services.getDeviceIdentity();
  const directory = getPhotoDirectory(sentReport.localId);
  const photoPaths: string[] = [];
  for (const [index, url] of getPhotoUrls(sentReport).entries()) {
    const path = `${directory}/${index}.jpg`;
    await files.download(apiUrl + url, path, {
      Authorization: `Bearer ${deviceSecret}`,
    });
    photoPaths.push(path);
  }

  // A download has no timeout, so it does not hold the mutex. The photos may have been erased in the meantime.
  const currentReport = getLocalReport(database, sentReport.localId);
  if (
    currentReport?.state === 'sent' &&
    getPhotoUrls(currentReport).length > 0
  ) {
    writeReports(services, {saved: [{...currentReport, photoPaths}]});
  } else {
    await files.remove(directory);
  }
}

/** Downloads the photos that this installation lacks, as after a reinstall. The next call retries a failed download. */
export async function downloadMissingPhotos(
  services: AppServices,
): Promise<void> {
  const incompleteReports = getReportsByState(
    services.platform.database,
    'sent',
  ).filter(report => report.photoPaths.length < getPhotoUrls(report).length);
  await Promise.allSettled(
    incompleteReports.map(report => downloadPhotos(services, report)),
  );
}
