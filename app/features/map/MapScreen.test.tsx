import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';
import {
  cafe,
  expectCameraAt,
  getButton,
  getMap,
  getMarkerLabels,
  library,
  renderMap,
} from './testing/renderMap';

it('asks for a connection before the first download', async () => {
  await renderScreen('Map', undefined, {content: null, isConnected: false});

  expect(
    screen.getByText('Connect once to download town data'),
  ).toBeOnTheScreen();
});

it.each([
  ['AR view', 'ArView'],
  ['Routes', 'RouteList'],
])('opens "%s" from its button', async (label, expectedRouteName) => {
  const {user} = await renderMap();

  await user.press(getButton(label));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});

describe('markers', () => {
  it('shows a card with category, distance and status for a pressed marker', async () => {
    const {user} = await renderMap({position: TOWN_CENTER});

    await user.press(getButton('Bücherei'));

    expect(getButton(/Public facilities ·/)).toHaveTextContent(
      /Bücherei.*400\sm.*Open/,
    );
  });

  it('closes the card on a press on the map', async () => {
    await renderMap({}, {placeId: cafe.id});

    fireEvent(getMap(), 'press', TOWN_CENTER);

    expect(screen.queryByText('Hours unknown')).toBeNull();
  });

  it('filters by category', async () => {
    const {user} = await renderMap();

    await user.press(screen.getByRole('radio', {name: 'Food & drink'}));

    expect(getMarkerLabels()).toEqual(['Corner café']);
  });

  it('drops a place from "Open now" when it closes', async () => {
    const {user, platform, services, runAndSettle} = await renderMap();
    await user.press(screen.getByRole('checkbox', {name: 'Open now'}));
    expect(getMarkerLabels()).toEqual(['Bücherei']);

    platform.clock.setNow(new Date('2027-05-12T18:00+02:00'));
    await runAndSettle(services.minuteClock.refresh);

    expect(getMarkerLabels()).toEqual([]);
  });

  it('shows the place of the placeId parameter although the filter excluded it', async () => {
    const {user, mapHandle, runAndSettle} = await renderMap();
    await user.press(screen.getByRole('radio', {name: 'Sights'}));

    await runAndSettle(() => navigationRef.navigate('Map', {placeId: cafe.id}));

    expectCameraAt(mapHandle, cafe);
    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  });

  it('switches to the satellite tiles', async () => {
    const {user} = await renderMap();

    await user.press(getButton('Show satellite view'));

    expect(getMap().props.tileLayer.urlTemplate).toContain('/satellite/');
  });
});

describe('search', () => {
  it('moves to a pressed result', async () => {
    const {user, mapHandle} = await renderMap();
    fireEvent.changeText(screen.getByRole('searchbox'), 'buecherei');

    await user.press(
      within(screen.getByLabelText('Search results')).getByRole('button'),
    );

    expectCameraAt(mapHandle, library);
  });

  it('fits the map to all results on submit', async () => {
    const {mapHandle} = await renderMap();
    fireEvent.changeText(screen.getByRole('searchbox'), 'c');

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');

    const [{bounds}] = mapHandle.moveCamera.mock.lastCall;
    expect(bounds.south).toBeLessThan(cafe.lat);
    expect(bounds.north).toBeGreaterThan(library.lat);
  });

  it('filters the markers only after a pause in typing', async () => {
    await renderMap();

    fireEvent.changeText(screen.getByRole('searchbox'), 'cafe');

    expect(getMarkerLabels()).toHaveLength(2);
    await waitFor(() => expect(getMarkerLabels()).toEqual(['Corner café']));
  });

  it('offers to reset a filter that matches nothing', async () => {
    const {user} = await renderMap();
    await user.press(screen.getByRole('radio', {name: 'Sights'}));

    await user.press(getButton('Show all places'));

    expect(getMarkerLabels()).toHaveLength(2);
  });
});

describe('list', () => {
  const getRows = () =>
    screen.getAllByRole('button', {name: /Bücherei|Corner café/});

  it('shows the nearest place first', async () => {
    const {user} = await renderMap({position: TOWN_CENTER});

    await user.press(getButton('Show as list'));

    expect(getRows()[0]).toHaveTextContent(/Corner café.*100\sm/);
  });

  it('is alphabetical and without distances when location is denied', async () => {
    const {user} = await renderMap({
      position: TOWN_CENTER,
      permissions: {location: 'blocked'},
    });

    await user.press(getButton('Show as list'));

    expect(getRows()[0]).toHaveTextContent(/Bücherei/);
    expect(screen.queryByText(/\d\sm$/)).toBeNull();
  });

  it('says that the town has no places', async () => {
    const {user} = await renderMap({content: {}});

    await user.press(getButton('Show as list'));

    expect(
      screen.getByRole('heading', {name: 'No places yet'}),
    ).toBeOnTheScreen();
  });
});
