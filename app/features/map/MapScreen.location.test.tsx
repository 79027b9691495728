import {screen, waitFor} from '@testing-library/react-native';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {
  expectCameraAt,
  getButton,
  getMap,
  getMarkerLabels,
  getPoint,
  renderMap,
} from './testing/renderMap';

it('centres on the town when location is denied', async () => {
  await renderMap({
    position: getPoint(900),
    permissions: {location: 'blocked'},
  });

  expect(getMap().props.initialCamera.center).toEqual(TOWN_CENTER);
  expect(getMarkerLabels()).not.toContain('Your location');
});

it('asks for the permission and moves to the user', async () => {
  const position = getPoint(900);
  const {user, mapHandle} = await renderMap({
    position,
    permissions: {location: 'requestable'},
  });

  await user.press(getButton('Show my location'));

  await waitFor(() => expectCameraAt(mapHandle, position));
  expect(getMarkerLabels()).toContain('Your location');
});

it('passes a press on the position marker to the cluster below it', async () => {
  const places = [buildPlace({name: 'Dentist'}), buildPlace({name: 'Notary'})];
  const {user} = await renderMap({position: TOWN_CENTER, content: {places}});

  await user.press(getButton('Your location'));

  expect(screen.getByText('2 places here')).toBeOnTheScreen();
});

it('offers the settings when the permission is blocked', async () => {
  const {user} = await renderMap({permissions: {location: 'blocked'}});

  await user.press(getButton('Show my location'));

  expect(getButton('Open settings')).toBeOnTheScreen();
});

it('tells a user outside the town why the map stays there', async () => {
  const {user} = await renderMap({position: getPoint(50_000)});

  await user.press(getButton('Show my location'));

  expect(
    await screen.findByText(/You are outside Lindenbrück/),
  ).toBeOnTheScreen();
});
