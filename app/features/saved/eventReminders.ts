import type {TownEvent} from '@townbell/domain/content/event';
import {getTownTime} from '@townbell/domain/time/townTime';

import {resolveLocale} from '../../locales/resolveLocale';
import {registerNotificationChannels} from '../../notifications/notificationChannels';
import type {LocalNotification} from '../../platform/notifications';
import type {AppServices} from '../../services/appServices';
import {getContentItem} from '../../services/content/contentQueries';
import {memoizeByOwner} from '../../services/memoizeByOwner';
import {createSingleFlight} from '../../services/singleFlight';
import type {SyncTask} from '../../services/sync/syncEngine';
import {createDateFormatter} from '../../ui/format/dateFormatter';
import {joinDetails} from '../../ui/format/joinDetails';
import {createNumberFormatter} from '../../ui/format/numberFormatter';
import {formatEventSummary, formatVenue} from '../events/eventTexts';
import {getReminderTime} from './reminderTime';

const ID_PREFIX = 'reminder:';
/** iOS keeps at most 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
export const MAX_SCHEDULED_COUNT = 50;

interface Reminder {
  id: string;
  event: TownEvent;
  displayAt: Date;
  timeZone: string;
}

/** Returns the reminders of stored events that have not ended and are not cancelled, earliest first. */
function getReminders({platform, settings, store}: AppServices): Reminder[] {
  const timeZone = store.getState().sync.municipality?.timeZone;
  if (!timeZone) return [];
  return settings
    .get('savedItems')
    .flatMap(({id, reminderTiming}) => {
      if (!reminderTiming) return [];
      const event = getContentItem(platform.database, 'event', id);
      if (
        !event ||
        event.isCancelled ||
        new Date(event.endsAt) <= platform.clock.getNow()
      )
        return [];
      const displayAt = getReminderTime(event, reminderTiming, timeZone);
      return {id: ID_PREFIX + id, event, displayAt, timeZone};
    })
    .sort(
      (first, second) => first.displayAt.getTime() - second.displayAt.getTime(),
    );
}

/** "Today" and "Tomorrow" in the text are relative to `displayAt`. */
function createNotification(
  {platform, i18n}: AppServices,
  {id, event, displayAt, timeZone}: Reminder,
): LocalNotification {
  const {t} = i18n;
  const locale = resolveLocale([i18n.language]);
  const today = getTownTime(displayAt, timeZone).date;
  const formatter = {
    ...createDateFormatter({locale, timeZone, today, t}),
    ...createNumberFormatter(locale),
  };
  const place = event.placeId
    ? getContentItem(platform.database, 'place', event.placeId)
    : null;
  return {
    id,
    channel: 'reminders',
    title: event.title,
    body: joinDetails(
      formatEventSummary(event, {t, formatter, timeZone}),
      formatVenue(place?.name, event.venueText),
    ),
    target: {type: 'event', targetId: event.id},
  };
}

async function reconcileReminders(services: AppServices): Promise<void> {
  const {notifications, clock} = services.platform;
  const scheduledIds = (await notifications.getScheduledIds()).filter(id =>
    id.startsWith(ID_PREFIX),
  );
  const reminders = getReminders(services)
    .filter(
      ({id, displayAt}) =>
        displayAt > clock.getNow() || scheduledIds.includes(id),
    )
    .slice(0, MAX_SCHEDULED_COUNT);

  for (const id of scheduledIds) {
    if (!reminders.some(reminder => reminder.id === id))
      await notifications.cancel(id);
  }
  if (
    reminders.length === 0 ||
    (await services.permissions.check('notifications')) !== 'granted'
  )
    return;

  await registerNotificationChannels(services);
  for (const reminder of reminders) {
    const now = clock.getNow();
    if (reminder.displayAt > now) {
      await notifications.schedule(
        createNotification(services, reminder),
        reminder.displayAt,
      );
    } else {
      // The reminder is still pending although its time has passed, as when the event was moved to an earlier time.
      await notifications.display(
        createNotification(services, {...reminder, displayAt: now}),
      );
    }
  }
}

const getReconciler = memoizeByOwner((services: AppServices) => {
  const reconcile = createSingleFlight(() => reconcileReminders(services));
  const {i18n, permissions, jobs} = services;
  i18n.on('languageChanged', () => void jobs.run(reconcile));

  let permissionStatus = permissions.getStatus('notifications');
  permissions.subscribe(() => {
    if (permissions.getStatus('notifications') === permissionStatus) return;
    permissionStatus = permissions.getStatus('notifications');
    void jobs.run(reconcile);
  });
  return reconcile;
});

/** Makes the system's scheduled notifications match the saved events as they are stored now. */
export function updateReminders(services: AppServices): Promise<void> {
  return getReconciler(services)();
}

export const eventReminderTask: SyncTask = {afterSync: updateReminders};
