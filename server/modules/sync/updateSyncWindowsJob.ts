import type {ScheduledJob} from '../../jobs/Job';
import {markTypeChanged, writeContent} from '../content/writeContent';

/** Tombstones the events and news that have left their sync window with the passing of time. */
export const updateSyncWindowsJob: ScheduledJob = {
  name: 'update-sync-windows',
  cron: '10 4 * * *',
  run: context =>
    writeContent(context, async transaction => {
      await markTypeChanged(transaction, 'event');
      await markTypeChanged(transaction, 'news');
    }),
};
