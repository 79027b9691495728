import {offerAlertTask} from '../../features/offers/offerAlertTask';
import {reportSyncTask} from '../../features/reports/data/reportSyncTask';
import {eventReminderTask} from '../../features/saved/eventReminders';
import {pushSyncTask} from '../../notifications/pushSyncTask';
import {tileEvictionTask} from '../tiles/tileCache';
import type {SyncTask} from './syncEngine';

/** Each feature's sync task. The mounted app and the background task both run them. */
export const SYNC_TASKS: readonly SyncTask[] = [
  pushSyncTask,
  reportSyncTask,
  offerAlertTask,
  eventReminderTask,
  tileEvictionTask,
];
