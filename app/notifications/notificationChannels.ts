import type {LocalNotification} from '../platform/notifications';
import type {CoreServices} from '../services/appServices';

/** Creates the channels, or renames them in the current language. Android drops a notification that has no channel. */
export function registerNotificationChannels({
  platform,
  i18n: {t},
}: CoreServices): Promise<void> {
  return platform.notifications.registerChannels({
    news: t('notifications.channels.news'),
    events: t('notifications.channels.events'),
    warnings: t('notifications.channels.warnings'),
    reports: t('notifications.channels.reports'),
    offers: t('notifications.channels.offers'),
    reminders: t('notifications.channels.reminders'),
  });
}

/** Also works with no mounted app. */
export async function displayNotification(
  services: CoreServices,
  notification: LocalNotification,
): Promise<void> {
  await registerNotificationChannels(services);
  await services.platform.notifications.display(notification);
}
