import type {PushMessage} from '@townbell/domain/push/pushMessage';

import type {Unsubscribe} from '../platform/subscription';
import type {AppServices} from '../services/appServices';
import {memoizeByOwner} from '../services/memoizeByOwner';
import {createSingleFlight} from '../services/singleFlight';
import {createInstantDelivery} from './instantDelivery';
import {
  displayNotification,
  registerNotificationChannels,
} from './notificationChannels';
import {getPushRegistration, isPushActive} from './pushRegistration';

async function displayMessage(
  services: AppServices,
  {id, payload, ...content}: PushMessage,
): Promise<void> {
  // A message that arrives again after a crash replaces its own notification.
  await displayNotification(services, {
    ...content,
    id: `push-${id}`,
    target: payload,
  });
  void services.sync.run('push');
}

/** Its subscriptions last as long as the process, because the foreground service outlives the mounted app. */
function createPushDelivery(services: AppServices) {
  const {platform, settings, permissions, i18n, jobs} = services;
  const {push, lifecycle} = platform;
  const registration = getPushRegistration(services);
  const instantDelivery = createInstantDelivery(services);
  let isAppMounted = false;
  let connection: {token: string; disconnect: Unsubscribe} | null = null;

  function getActiveToken(): string | null {
    return isPushActive(services) ? settings.get('pushToken') : null;
  }

  function isAppVisible(): boolean {
    return isAppMounted && lifecycle.isForeground();
  }

  function setConnection(token: string | null): void {
    if (token === (connection?.token ?? null)) return;
    connection?.disconnect();
    connection =
      token === null ? null : {token, disconnect: push.connect(token)};
  }

  const updateConnection = createSingleFlight(async () => {
    const isServiceRunning = await instantDelivery.update({
      isRequired:
        getActiveToken() !== null && settings.get('isInstantDeliveryEnabled'),
      isAppVisible: isAppVisible(),
    });
    setConnection(isServiceRunning || isAppVisible() ? getActiveToken() : null);
  });

  function scheduleConnectionUpdate(): void {
    void jobs.run(updateConnection);
  }

  push.onMessage(message => displayMessage(services, message));
  settings.subscribe(scheduleConnectionUpdate);
  permissions.subscribe(scheduleConnectionUpdate);
  lifecycle.subscribe(scheduleConnectionUpdate);
  i18n.on('languageChanged', () => {
    void jobs.run(() => registerNotificationChannels(services));
    void jobs.run(registration.update);
  });

  return {
    setAppMounted(isMounted: boolean): void {
      isAppMounted = isMounted;
      scheduleConnectionUpdate();
    },
    async receivePendingMessages(): Promise<void> {
      const token = getActiveToken();
      if (token !== null) await push.receivePendingMessages(token);
    },
  };
}

export const getPushDelivery = memoizeByOwner(createPushDelivery);
