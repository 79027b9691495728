import {fireEvent, screen} from '@testing-library/react-native';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {PinField} from './PinField';

async function renderPinField(value = null, options = {}) {
  const onChange = jest.fn();
  const context = await renderWithProviders(
    <PinField label="Where?" value={value} onChange={onChange} />,
    options,
  );
  const tapMap = pin =>
    context.runAndSettle(() =>
      fireEvent(
        screen.getByLabelText('Map for choosing a location'),
        'press',
        pin,
      ),
    );
  return {...context, onChange, tapMap};
}

it('cannot be confirmed before a pin is set', async () => {
  const {pressButton} = await renderPinField();

  await pressButton('Set pin on map');

  expect(
    screen.getByRole('button', {name: 'Use this location'}),
  ).toBeDisabled();
});

it('confirms a tapped position', async () => {
  const {onChange, pressButton, tapMap} = await renderPinField();
  await pressButton('Set pin on map');

  await tapMap({lat: 48.401, lon: 9.201});
  await pressButton('Use this location');

  expect(onChange.mock.calls).toEqual([[{lat: 48.401, lon: 9.201}]]);
});

it('cannot confirm a position outside the municipality', async () => {
  const {pressButton, tapMap} = await renderPinField();
  await pressButton('Set pin on map');

  await tapMap({lat: 49, lon: 9.2});

  expect(screen.getByText('Outside the municipality')).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Use this location'}),
  ).toBeDisabled();
});

it('keeps the map in the town when the device is elsewhere', async () => {
  const {mapHandle, pressButton} = await renderPinField(TOWN_CENTER, {
    position: {lat: 49, lon: 9.2},
  });
  await pressButton('Move pin');

  await pressButton('Use my location');

  expect(screen.getByText('Outside the municipality')).toBeVisible();
  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('moves the pin by 10 m with a step button', async () => {
  const {onChange, pressButton} = await renderPinField(TOWN_CENTER);
  await pressButton('Move pin');

  await pressButton('Move pin 10 metres east');
  await pressButton('Use this location');

  expect(onChange.mock.calls).toEqual([
    [offsetCoordinates(TOWN_CENTER, {eastM: 10})],
  ]);
});

it('keeps the value when the picker is closed', async () => {
  const {onChange, pressButton} = await renderPinField(TOWN_CENTER);
  await pressButton('Move pin');
  await pressButton('Move pin 10 metres east');

  await pressButton('Close');

  expect(onChange).not.toHaveBeenCalled();
});

it('switches to the satellite layer', async () => {
  const {pressButton} = await renderPinField();
  await pressButton('Set pin on map');

  await pressButton('Show satellite view');

  expect(
    screen.getByLabelText('Map for choosing a location').props.tileLayer
      .urlTemplate,
  ).toContain('/satellite/');
});

it.each([
  [{northM: 40}, /^40\sm north of Town hall$/],
  [{eastM: -100}, /^100\sm west of Town hall$/],
  [{northM: 2}, /^Town hall$/],
  [{northM: 1000}, /^48.40899, 9.20000$/],
])(
  'describes a pin at the offset %j from a place',
  async (offset, expected) => {
    await renderPinField(offsetCoordinates(TOWN_CENTER, offset), {
      content: {places: [buildPlace({name: 'Town hall'})]},
    });

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

it('offers the settings when location is blocked', async () => {
  const {platform, pressButton} = await renderPinField(null, {
    permissions: {location: 'blocked'},
  });

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(platform.permissions.getSettingsOpenCount()).toBe(1);
});

it('says that the device has no position', async () => {
  const {pressButton} = await renderPinField(null, {position: null});

  await pressButton('Use my location');

  expect(screen.getByText(/Your location could not be found/)).toBeVisible();
});
