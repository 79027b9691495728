import type {PushTopic} from '@townbell/domain/push/pushMessage';

import {hasErrorCode} from '../services/api/ApiError';
import type {AppServices, CoreServices} from '../services/appServices';
import {memoizeByOwner} from '../services/memoizeByOwner';
import {createMutex} from '../services/mutex';
import {createObservable} from '../services/observable';

/** Whether the user has turned push messages on, and the system lets the app display them. */
export function isPushActive({settings, permissions}: CoreServices): boolean {
  return (
    settings.get('isPushEnabled') &&
    permissions.getStatus('notifications') === 'granted'
  );
}

/** Changes whenever the server needs a new registration. */
function getRegistrationKey({settings, i18n}: CoreServices): string {
  return [i18n.language, ...settings.get('pushTopics')].join(' ');
}

function createPushRegistration(services: AppServices) {
  const {
    platform: {push},
    settings,
    permissions,
    jobs,
  } = services;
  const hasFailed = createObservable(false);
  const runExclusively = createMutex();

  async function sendTopics(topics: PushTopic[]): Promise<string> {
    const token = settings.get('pushToken');
    if (token === null) return push.register(topics);
    try {
      await push.updateTopics(token, topics);
      return token;
    } catch (error) {
      // The token belongs to a device secret that the keychain no longer has.
      if (hasErrorCode(error, 'already_exists')) return push.register(topics);
      throw error;
    }
  }

  async function registerIfOutdated(): Promise<void> {
    const pushRegistrationKey = getRegistrationKey(services);
    if (
      isPushActive(services) &&
      pushRegistrationKey !== settings.get('pushRegistrationKey')
    ) {
      const pushToken = await sendTopics(settings.get('pushTopics'));
      settings.update({pushToken, pushRegistrationKey});
    }
  }

  /** Never rejects. A failure sets `hasFailed`, and the next call tries again. */
  function update(): Promise<void> {
    return runExclusively(registerIfOutdated).then(
      () => hasFailed.set(false),
      () => hasFailed.set(true),
    );
  }

  let permissionStatus = permissions.getStatus('notifications');
  permissions.subscribe(() => {
    const previousStatus = permissionStatus;
    permissionStatus = permissions.getStatus('notifications');
    // The first check belongs to the launch, which updates the registration itself.
    if (previousStatus && previousStatus !== permissionStatus)
      void jobs.run(update);
  });
  push.onTokenExpired(() => {
    void jobs.run(async () => {
      settings.update({pushRegistrationKey: null});
      await update();
    });
  });

  return {hasFailed, update, runExclusively};
}

export const getPushRegistration = memoizeByOwner(createPushRegistration);

/**
 * Runs `deleteServerData`, then turns push messages off until the user enables them again. No registration is sent
 * in between, which would restore what was deleted. If `deleteServerData` rejects, so does this, and nothing changes.
 */
export function forgetPushRegistration(
  services: AppServices,
  deleteServerData: () => Promise<void>,
): Promise<void> {
  return getPushRegistration(services).runExclusively(async () => {
    await deleteServerData();
    services.settings.update({
      isPushEnabled: false,
      pushToken: null,
      pushRegistrationKey: null,
      dismissedNotificationOffers: ['home'],
    });
  });
}
