import {screen} from '@testing-library/react-native';
import {buildEvent, buildPlace} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

const EVENT = buildEvent();
const PLACE = buildPlace({name: 'Library'});

function renderEvent(options) {
  return renderScreen(
    'EventDetail',
    {eventId: EVENT.id},
    {content: {events: [EVENT]}, ...options},
  );
}

it('drops a saved place that sync deletes', async () => {
  const {server, services, runAndSettle} = await renderScreen(
    'Saved',
    undefined,
    {
      content: {places: [PLACE]},
      settings: {
        savedItems: [{type: 'place', id: PLACE.id, reminderTiming: null}],
      },
    },
  );
  await screen.findByText('Library');

  server.publish({deletedItems: [{type: 'place', id: PLACE.id}]});
  await runAndSettle(() => services.sync.run('manual'));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('removes the reminder together with the saved event', async () => {
  const {user, platform, runAndSettle} = await renderEvent({
    permissions: {notifications: 'granted'},
    settings: {
      savedItems: [
        {type: 'event', id: EVENT.id, reminderTiming: 'shortlyBefore'},
      ],
    },
  });
  expect(platform.notifications.getState().scheduled).toHaveLength(1);

  await user.press(
    await screen.findByRole('button', {name: 'Remove from saved'}),
  );
  await runAndSettle();

  expect(platform.notifications.getState().scheduled).toEqual([]);
});

it('offers no reminder time that has passed', async () => {
  const {user} = await renderEvent();

  await user.press(await screen.findByRole('button', {name: /^Reminder/}));

  expect(screen.getByRole('radio', {name: /1 hour before/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /evening before/})).toBeNull();
});

it('explains a reminder that denied notifications suppress', async () => {
  const {user, runAndSettle} = await renderEvent({
    permissions: {notifications: 'blocked'},
  });

  await user.press(await screen.findByRole('button', {name: /^Reminder/}));
  await user.press(screen.getByRole('radio', {name: /1 hour before/}));
  await runAndSettle();

  expect(screen.getByText(/^Reminders can’t appear/)).toBeOnTheScreen();
});

it('leaves an event unsaved when the disk is full', async () => {
  const {user, platform} = await renderEvent();
  platform.database.failWrites();

  await user.press(await screen.findByRole('button', {name: 'Save'}));

  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved\./)).toBeNull();
});
