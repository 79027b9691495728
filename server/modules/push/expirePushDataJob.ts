import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {inArray, lt} from 'drizzle-orm';

import type {ScheduledJob} from '../../jobs/Job';
import {devices} from '../devices/schema';
import {pushDeliveries, pushMessages} from './schema';

export const MESSAGE_RETENTION_DAYS = 7;
export const DEVICE_RETENTION_DAYS = 180;

/** Deletes old messages, and the devices that have neither polled nor registered for DEVICE_RETENTION_DAYS. */
export const expirePushDataJob: ScheduledJob = {
  name: 'expire-push-data',
  cron: '17 3 * * *',
  async run({database, clock}) {
    const getCutoff = (dayCount: number) =>
      new Date(clock.getNow().getTime() - dayCount * MS_PER_DAY);
    const isExpired = lt(
      pushMessages.createdAt,
      getCutoff(MESSAGE_RETENTION_DAYS),
    );
    const expiredIds = database
      .select({id: pushMessages.id})
      .from(pushMessages)
      .where(isExpired);

    await database
      .delete(pushDeliveries)
      .where(inArray(pushDeliveries.messageId, expiredIds));
    await database.delete(pushMessages).where(isExpired);
    await database
      .delete(devices)
      .where(lt(devices.lastSeenAt, getCutoff(DEVICE_RETENTION_DAYS)));
  },
};
