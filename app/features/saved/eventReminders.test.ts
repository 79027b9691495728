import {buildEvent} from '@townbell/domain/testing/builders';

import {createAppServices} from '../../services/appServices';
import {createTestPlatform} from '../../testing/testPlatform';
import {eventReminderTask, MAX_SCHEDULED_COUNT} from './eventReminders';

const EVENT = buildEvent({
  startsAt: '2027-05-14T18:00:00.000Z',
  endsAt: '2027-05-14T20:00:00.000Z',
  venueText: 'Castle',
});

async function setUpReminders({
  events = [EVENT],
  reminderTiming = 'shortlyBefore',
  notifications = 'granted',
} = {}) {
  const {platform, server} = await createTestPlatform({
    content: {events},
    permissions: {notifications},
    settings: {
      savedItems: events.map(({id}) => ({type: 'event', id, reminderTiming})),
    },
  });
  const services = createAppServices(platform, [eventReminderTask]);

  async function syncChanges(changes = {}) {
    server.publish(changes);
    await services.sync.run('background');
    await services.jobs.waitUntilIdle();
  }
  await syncChanges();
  return {
    platform,
    services,
    syncChanges,
    getState: platform.notifications.getState,
  };
}

it('words the reminder relative to the day on which it appears', async () => {
  const {getState} = await setUpReminders({reminderTiming: 'eveningBefore'});

  expect(getState().scheduled[0].notification).toMatchObject({
    title: 'Evening concert',
    body: 'Tomorrow · 20:00 – 22:00 · Castle',
  });
});

it('follows a changed start time', async () => {
  const {getState, syncChanges} = await setUpReminders();

  await syncChanges({
    events: [{...EVENT, startsAt: '2027-05-14T19:00:00.000Z'}],
  });

  expect(getState().scheduled.map(entry => entry.displayAt)).toEqual([
    new Date('2027-05-14T18:00Z'),
  ]);
});

it('displays the reminder at once when the event moves to within the hour', async () => {
  const {getState, syncChanges} = await setUpReminders();

  await syncChanges({
    events: [{...EVENT, startsAt: '2027-05-12T10:30:00.000Z'}],
  });

  expect(getState()).toMatchObject({
    scheduled: [],
    displayed: [{title: 'Evening concert'}],
  });
});

it.each([
  ['cancelled', {events: [{...EVENT, isCancelled: true}]}],
  ['deleted', {deletedItems: [{type: 'event', id: EVENT.id}]}],
])('removes the reminder of a %s event', async (_title, changes) => {
  const {getState, syncChanges} = await setUpReminders();

  await syncChanges(changes);

  expect(getState()).toMatchObject({scheduled: [], displayed: []});
});

it('does not repeat a reminder that has appeared', async () => {
  const {platform, getState, syncChanges} = await setUpReminders();
  platform.clock.setNow(new Date('2027-05-14T17:10Z'));
  platform.notifications.displayDueNotifications(platform.clock.getNow());
  platform.notifications.tapNotification(getState().displayed[0].id);

  await syncChanges();

  expect(getState()).toMatchObject({scheduled: [], displayed: []});
});

it('rewords the reminder after a language change', async () => {
  const {services, getState} = await setUpReminders();

  services.settings.update({localeOverride: 'de'});
  await services.jobs.waitUntilIdle();

  expect(getState().scheduled[0].notification.body).toMatch(/^Heute/);
});

it('schedules nothing without the permission', async () => {
  const {getState} = await setUpReminders({notifications: 'blocked'});

  expect(getState().scheduled).toEqual([]);
});

it('stays below the limit of pending notifications', async () => {
  const events = Array.from({length: 70}, (_, index) => ({
    ...EVENT,
    id: `event-${index}`,
  }));

  const {getState} = await setUpReminders({events});

  expect(getState().scheduled).toHaveLength(MAX_SCHEDULED_COUNT);
});
