import type {
  AppServices,
  HeadlessPlatform,
} from '../../../services/appServices';
import type {
  ComposingReport,
  EditableReport,
  ReportValues,
} from './localReport';
import {getPhotoDirectory} from './reportPhotos';
import {getLocalReport, getReportsByState, writeReports} from './reportQueries';

export function createEmptyReport({
  device,
  clock,
}: HeadlessPlatform): ComposingReport {
  return {
    state: 'composing',
    localId: device.createUuid(),
    listedAt: clock.getNow().toISOString(),
    values: {
      description: '',
      contactName: '',
      contactEmail: '',
      photoPaths: [],
    },
  };
}

/** Returns the autosaved report of the Report tab, or else an empty one. */
export function getComposingReport(
  platform: HeadlessPlatform,
): ComposingReport {
  return (
    getReportsByState(platform.database, 'composing').at(-1) ??
    createEmptyReport(platform)
  );
}

/** Has no effect once the report is queued or sent, because its form can outlive that moment. */
export function saveReportValues(
  services: AppServices,
  report: EditableReport,
  values: ReportValues,
): void {
  const storedState = getLocalReport(
    services.platform.database,
    report.localId,
  )?.state;
  if (storedState === 'queued' || storedState === 'sent') return;
  writeReports(services, {saved: [{...report, values}]});
}

export async function discardReport(
  services: AppServices,
  report: EditableReport,
): Promise<void> {
  writeReports(services, {deleted: [report]});
  await services.platform.files.remove(getPhotoDirectory(report.localId));
}
