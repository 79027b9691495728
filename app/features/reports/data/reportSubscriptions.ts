import {publicReportSchema} from '@townbell/domain/reports/publicReport';

import type {AppServices} from '../../../services/appServices';
import type {ListedReport, SentReport} from './localReport';
import {getReportMutex} from './reportMutex';
import {writeReports} from './reportQueries';

export function subscribeToReport(
  services: AppServices,
  reportId: string,
): Promise<void> {
  return getReportMutex(services)(async () => {
    const report = await services.deviceApi.post(
      `/reports/${reportId}/subscription`,
      {},
      publicReportSchema,
    );
    const subscription: SentReport = {
      state: 'sent',
      localId: reportId,
      listedAt: services.platform.clock.getNow().toISOString(),
      report: {...report, relation: 'subscriber'},
      photoPaths: [],
    };
    writeReports(services, {saved: [subscription]});
  });
}

export function unsubscribeFromReport(
  services: AppServices,
  subscription: ListedReport,
): Promise<void> {
  return getReportMutex(services)(async () => {
    await services.deviceApi.delete(
      `/reports/${subscription.localId}/subscription`,
    );
    writeReports(services, {deleted: [subscription]});
  });
}
