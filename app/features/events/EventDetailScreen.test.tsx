import {screen} from '@testing-library/react-native';
import {buildEvent, buildPlace} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';

const place = buildPlace({name: 'Town hall', address: 'Marktplatz 1'});

function renderEvent(overrides = {}) {
  const event = buildEvent({placeId: place.id, ...overrides});
  return renderScreen(
    'EventDetail',
    {eventId: event.id},
    {content: {events: [event], places: [place]}},
  );
}

const getCalendarButton = () =>
  screen.queryByRole('button', {name: 'Add to calendar'});

it('opens the venue’s place', async () => {
  const {user} = await renderEvent();

  await user.press(await screen.findByRole('link', {name: /Town hall/}));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PlaceDetail',
    params: {placeId: place.id},
  });
});

it('shows the venue text when the place was deleted', async () => {
  await renderEvent({placeId: 'deleted-place', venueText: 'Room 2'});

  expect(screen.getByText('Room 2')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('hands the time and the venue to the calendar', async () => {
  const {user, platform} = await renderEvent({venueText: 'Room 2'});

  await user.press(getCalendarButton());

  expect(platform.calendar.openedEntries).toMatchObject([
    {
      title: 'Evening concert',
      location: 'Town hall, Room 2, Marktplatz 1',
      period: {
        startsAt: new Date('2027-05-12T18:00Z'),
        timeZone: 'Europe/Berlin',
      },
    },
  ]);
});

it('hands an all-day event to the calendar as inclusive town dates', async () => {
  const {user, platform} = await renderEvent({
    isAllDay: true,
    startsAt: '2027-05-13T22:00:00.000Z',
    endsAt: '2027-05-16T22:00:00.000Z',
  });

  await user.press(getCalendarButton());

  expect(platform.calendar.openedEntries[0].period).toEqual({
    isAllDay: true,
    firstDate: '2027-05-14',
    lastDate: '2027-05-16',
  });
});

it('explains a denied calendar permission', async () => {
  const {user, platform} = await renderEvent();
  platform.calendar.setDenied(true);

  await user.press(getCalendarButton());

  expect(await screen.findByText(/Allow calendar access/)).toBeOnTheScreen();
});

it('offers no calendar entry for a cancelled event', async () => {
  await renderEvent({isCancelled: true});

  expect(screen.getByText('This event will not take place.')).toBeOnTheScreen();
  expect(getCalendarButton()).not.toBeOnTheScreen();
});
