import {hasErrorCode} from '../services/api/ApiError';
import type {SyncTask} from '../services/sync/syncEngine';
import {registerNotificationChannels} from './notificationChannels';
import {getPushDelivery} from './pushDelivery';
import {getPushRegistration} from './pushRegistration';

/** Repeats a failed or outdated registration, and polls once in the background task. */
export const pushSyncTask: SyncTask = {
  async onTrigger(services, trigger) {
    if (trigger === 'push' || trigger === 'write') return;
    const delivery = getPushDelivery(services);
    if (trigger === 'launch') await registerNotificationChannels(services);
    await services.permissions.check('notifications');
    await getPushRegistration(services).update();
    if (trigger !== 'background') return;
    try {
      await delivery.receivePendingMessages();
    } catch (error) {
      // An expired token has already started a new registration.
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
  },
};
