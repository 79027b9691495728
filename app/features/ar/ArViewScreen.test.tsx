import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {
  buildMunicipality,
  buildPlace,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';
import {Profiler} from 'react';
import {getAnimatedStyle} from 'react-native-reanimated';

import {App} from '../../App';
import {navigationRef} from '../../navigation/navigationRef';
import {renderOnTestPlatform} from '../../testing/renderOnTestPlatform';

const library = buildPlace({
  name: 'Library',
  ...offsetCoordinates(TOWN_CENTER, {northM: 200}),
});
const HIDDEN = {includeHiddenElements: true};

async function renderArView(options = {}) {
  const onRender = jest.fn();
  const context = await renderOnTestPlatform(
    platform => (
      <Profiler id="app" onRender={onRender}>
        <App platform={platform} />
      </Profiler>
    ),
    {
      content: {places: [library]},
      position: TOWN_CENTER,
      permissions: {camera: 'granted'},
      ...options,
    },
  );
  await context.runAndSettle(() => navigationRef.navigate('ArView'));
  await context.runAndSettle();
  return {...context, onRender};
}

function getLabelOffsetX() {
  return getAnimatedStyle(screen.getByTestId(`ArLabel-${library.id}`, HIDDEN))
    .transform[0].translateX;
}

function getSensorState(platform) {
  return {
    isCameraActive: screen.getByTestId('CameraPreview', HIDDEN).props.isActive,
    rotationWatchCount: platform.orientation.getWatchCount(),
  };
}

describe('labels', () => {
  it('move with sensor events without a React render', async () => {
    const {platform, onRender} = await renderArView();
    onRender.mockClear();

    for (let headingDeg = 300; headingDeg <= 355; headingDeg++)
      platform.orientation.setHeading(headingDeg);

    await waitFor(() => expect(getLabelOffsetX()).toBeCloseTo(87.5, 0));
    expect(onRender).not.toHaveBeenCalled();
  });

  it('are placed by true north', async () => {
    const municipality = buildMunicipality({magneticDeclinationDeg: 5});
    await renderArView({content: {places: [library], municipality}});

    await waitFor(() => expect(getLabelOffsetX()).toBeCloseTo(-87.5, 0));
  });
});

describe('camera and sensors', () => {
  it('stop when a label opens its place', async () => {
    const {platform, runAndSettle} = await renderArView();

    await runAndSettle(() =>
      fireEvent.press(screen.getByText('Library', HIDDEN)),
    );

    expect(
      await screen.findByRole('heading', {name: 'Library'}),
    ).toBeOnTheScreen();
    expect(getSensorState(platform)).toEqual({
      isCameraActive: false,
      rotationWatchCount: 0,
    });
  });

  it('stop in the background', async () => {
    const {platform, runAndSettle} = await renderArView();

    await runAndSettle(() => platform.lifecycle.setForeground(false));

    expect(getSensorState(platform)).toEqual({
      isCameraActive: false,
      rotationWatchCount: 0,
    });
    expect(platform.location.getWatchCount()).toBe(0);
  });

  it('resume in the foreground', async () => {
    const {platform, runAndSettle} = await renderArView();
    await runAndSettle(() => platform.lifecycle.setForeground(false));

    await runAndSettle(() => platform.lifecycle.setForeground(true));

    expect(getSensorState(platform)).toEqual({
      isCameraActive: true,
      rotationWatchCount: 1,
    });
  });
});

describe('the list of places', () => {
  it('opens from its button', async () => {
    const {user} = await renderArView();

    await user.press(
      screen.getByRole('button', {name: '1 place within 500 m'}),
    );

    expect(
      screen.getByRole('button', {name: /200 m to the north/}),
    ).toBeOnTheScreen();
  });

  it('needs no camera permission on a phone without a compass', async () => {
    await renderArView({
      permissions: {camera: 'blocked'},
      setUp: ({platform}) => platform.orientation.setAvailable(false),
    });

    expect(screen.getByText('200 m to the north')).toBeOnTheScreen();
  });

  it('replaces a camera that fails', async () => {
    await renderArView();

    fireEvent(screen.getByTestId('CameraPreview'), 'error');

    expect(screen.getByText('200 m to the north')).toBeOnTheScreen();
  });
});

it.each([
  ['camera', 'blocked'],
  ['camera', 'requestable'],
  ['location', 'blocked'],
])(
  'explains the %s permission and offers the settings when it is %s',
  async (name, status) => {
    await renderArView({permissions: {camera: 'granted', [name]: status}});

    expect(screen.getByText(`AR view needs your ${name}`)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Open settings'}),
    ).toBeOnTheScreen();
  },
);

it.each([
  ['No places within 500 m', offsetCoordinates(TOWN_CENTER, {northM: -400})],
  ['No location signal', null],
  [
    'Your location is only approximate, so directions may be wrong.',
    {...TOWN_CENTER, accuracyM: 2000},
  ],
])('shows "%s" for such a position', async (expected, position) => {
  await renderArView({position});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
