import {fireEvent, screen} from '@testing-library/react-native';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

const OFFERS = [
  buildOfferAt(3000, {title: 'Far offer'}),
  buildOfferAt(1000, {title: 'Near offer'}),
];

function renderOffers(options = {}, offers = OFFERS) {
  return renderScreen('OffersNearby', undefined, {
    content: {places: [CAFE], offers},
    position: TOWN_CENTER,
    ...options,
  });
}

function getTitles() {
  return screen
    .queryAllByText(/^(Near|Far) offer$/)
    .map(text => text.props.children);
}

it('lists the offers within the default radius, with distance and end', async () => {
  await renderOffers();

  expect(getTitles()).toEqual(['Near offer']);
  expect(screen.getByText('1 km · Until 18 May')).toBeVisible();
});

it('applies and stores the radius of the slider', async () => {
  const {services} = await renderOffers();

  fireEvent(screen.getByLabelText('Search radius'), 'valueChange', 5);

  expect(getTitles()).toEqual(['Near offer', 'Far offer']);
  expect(services.settings.get('offerRadiusKm')).toBe(5);
});

it('increases the radius by 0.5 km with the button', async () => {
  const {user} = await renderOffers();

  await user.press(screen.getByRole('button', {name: 'Increase radius'}));

  expect(screen.getByText('2.5 km')).toBeVisible();
});

it('disables the decrease button at the minimum radius', async () => {
  await renderOffers({settings: {offerRadiusKm: 0.5}});

  expect(screen.getByRole('button', {name: 'Decrease radius'})).toBeDisabled();
});

it('widens the radius from the empty state', async () => {
  const {user} = await renderOffers({settings: {offerRadiusKm: 0.5}});

  await user.press(screen.getByRole('button', {name: 'Search within 10 km'}));

  expect(getTitles()).toHaveLength(2);
});

it('lists all offers without distances while the location permission is missing', async () => {
  await renderOffers({permissions: {location: 'requestable'}});

  expect(getTitles()).toHaveLength(2);
  expect(screen.queryByText(/km/)).toBeNull();
});

it('applies the radius once location is enabled from the prompt', async () => {
  const {user} = await renderOffers({permissions: {location: 'requestable'}});

  await user.press(screen.getByRole('button', {name: 'Enable location'}));

  expect(await screen.findByText('1 offer')).toBeVisible();
});

it('explains why it lists all offers when there is no position', async () => {
  await renderOffers({position: null});

  expect(screen.getByText(/location is not available/)).toBeVisible();
});

it('shows an empty state when the town has no current offer', async () => {
  await renderOffers({}, [
    buildOfferAt(0, {startsAt: '2027-05-13T08:00:00.000Z'}),
  ]);

  expect(screen.getByText('No offers right now')).toBeVisible();
});

it.each([
  ['2027-05-12T16:00:00.000Z', 'Today until 18:00'],
  ['2027-05-12T22:00:00.000Z', 'Today until 24:00'],
  ['2027-05-14T22:00:00.000Z', 'Until 14 May'],
])('describes an end at %s as "%s"', async (endsAt, expectedLabel) => {
  await renderOffers({}, [buildOfferAt(1000, {endsAt})]);

  expect(screen.getByText(`1 km · ${expectedLabel}`)).toBeVisible();
});
