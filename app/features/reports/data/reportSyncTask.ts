import type {SyncTask} from '../../../services/sync/syncEngine';
import {refreshReports} from './refreshReports';
import {getReportQueue} from './reportQueue';

export const reportSyncTask: SyncTask = {
  async onTrigger(services) {
    await getReportQueue(services).send();
    await refreshReports(services);
  },
};
