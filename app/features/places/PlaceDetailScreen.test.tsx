import {screen} from '@testing-library/react-native';
import {
  buildEvent,
  buildPlace,
  buildTour,
} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';

function renderPlace(overrides = {}, content = {}) {
  const place = buildPlace({id: 'cafe', ...overrides});
  return renderScreen(
    'PlaceDetail',
    {placeId: place.id},
    {content: {places: [place], ...content}, os: 'ios'},
  );
}

it('counts down to closing time each minute', async () => {
  const {platform, services, runAndSettle} = await renderPlace({
    hours: [{weekday: 3, opens: '08:00', closes: '12:15'}],
  });
  expect(screen.getByText('Closes in 15 min')).toBeOnTheScreen();

  platform.clock.setNow(new Date('2027-05-12T12:01+02:00'));
  await runAndSettle(services.minuteClock.refresh);

  expect(screen.getByText('Closes in 14 min')).toBeOnTheScreen();
});

it.each([
  [3, '14:00', 'Opens 14:00'],
  [4, '08:00', 'Opens tomorrow 08:00'],
  [1, '08:00', 'Opens Mon, 08:00'],
  [3, '08:00', 'Opens 19 May, 08:00'],
])(
  'says when a place opens that opens on weekday %i at %s',
  async (weekday, opens, expectedLabel) => {
    await renderPlace({
      hours: [{weekday, opens, closes: opens === '08:00' ? '11:00' : '18:00'}],
    });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows a closure with its dates and note', async () => {
  await renderPlace({
    hoursExceptions: [
      {
        startDate: '2027-05-20',
        endDate: '2027-05-24',
        hours: [],
        note: 'Renovation',
      },
    ],
  });

  expect(screen.getByText('20 May – 24 May')).toBeOnTheScreen();
  expect(screen.getByText('Closed · Renovation')).toBeOnTheScreen();
});

it('shows "Hours unknown" and no table for a place without hours', async () => {
  await renderPlace();

  expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  expect(screen.queryByText('Opening hours')).toBeNull();
});

it.each([
  ['link', '01234 555', 'tel:01234555'],
  ['link', 'cafe.example', 'https://cafe.example/'],
  ['button', 'Route here', 'maps://?daddr=48.400000,9.200000'],
])('hands the %s "%s" to another app', async (role, name, expectedUrl) => {
  const {user, platform} = await renderPlace({
    phone: '01234 555',
    website: 'https://cafe.example/',
  });

  await user.press(screen.getByRole(role, {name}));

  expect(platform.linking.openedUrls).toEqual([expectedUrl]);
});

it('says so when no app takes the link', async () => {
  const {user, platform} = await renderPlace();
  jest
    .spyOn(platform.linking, 'openUrl')
    .mockRejectedValue(new Error('No activity found'));

  await user.press(screen.getByRole('button', {name: 'Route here'}));

  expect(
    await screen.findByText('No app on this device can open that.'),
  ).toBeOnTheScreen();
});

it('opens the 360° tour of the place', async () => {
  const tour = buildTour();

  const {user} = await renderPlace({panoramaTourId: tour.id}, {tours: [tour]});

  await user.press(screen.getByRole('button', {name: '360° tour'}));

  expect(navigationRef.getCurrentRoute()?.params).toEqual({tourId: tour.id});
});

it('offers no 360° tour once the tour is deleted', async () => {
  await renderPlace({panoramaTourId: 'deleted-tour'});

  expect(screen.queryByRole('button', {name: '360° tour'})).toBeNull();
});

it('lists only the upcoming events at the place', async () => {
  const events = [
    buildEvent({title: 'Reading', placeId: 'cafe'}),
    buildEvent({title: 'Concert elsewhere'}),
    buildEvent({
      title: 'Past quiz',
      placeId: 'cafe',
      startsAt: '2027-05-12T07:00:00.000Z',
      endsAt: '2027-05-12T08:00:00.000Z',
    }),
  ];

  await renderPlace({}, {events});

  expect(
    screen.getByText(/Reading|Concert elsewhere|Past quiz/),
  ).toHaveTextContent('Reading');
});

it('shows the place on the Map tab', async () => {
  const {user} = await renderPlace();

  await user.press(screen.getByRole('button', {name: 'Show on map'}));

  expect(
    await screen.findByRole('button', {name: /Hours unknown/}),
  ).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Map');
});

it('reads "No longer available" once the place is deleted', async () => {
  const {server, services, runAndSettle} = await renderPlace();

  server.publish({deletedItems: [{type: 'place', id: 'cafe'}]});
  await runAndSettle(() => services.sync.run('manual'));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
