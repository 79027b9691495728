import {offerAlertTask} from '../../features/offers/offerAlertTask';
import {reportSyncTask} from '../../features/reports/data/reportSyncTask';
import {pushSyncTask} from '../../notifications/pushSyncTask';
import type {SyncTask} from './syncEngine';

/** Each feature's sync task. The mounted app and the background task both run them. */
export const SYNC_TASKS: readonly SyncTask[] = [
  pushSyncTask,
  reportSyncTask,
  offerAlertTask,
];
