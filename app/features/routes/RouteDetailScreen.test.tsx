import {screen} from '@testing-library/react-native';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {buildRoute, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

function getCoordinates(northM, eastM = 0) {
  return offsetCoordinates(TOWN_CENTER, {northM, eastM});
}

function buildGeometry(distancesM) {
  return distancesM.map(northM => [
    getCoordinates(northM).lat,
    TOWN_CENTER.lon,
  ]);
}

/** The default route climbs 1 km northward and returns the same way. */
async function renderRoute(options = {}, overrides = {}) {
  const route = buildRoute({
    geometry: buildGeometry([0, 1000, 0]),
    elevationsM: [400, 512, 400],
    lengthKm: 2,
    ...overrides,
  });
  const context = await renderScreen(
    'RouteDetail',
    {routeId: route.id},
    {content: {routes: [route]}, ...options},
  );
  const {platform, runAndSettle} = context;
  return {
    ...context,
    moveTo: (northM, eastM = 0) =>
      runAndSettle(() =>
        platform.location.setPosition(getCoordinates(northM, eastM)),
      ),
  };
}

it('describes the elevation chart', async () => {
  await renderRoute();

  expect(
    screen.getByRole('img', {name: 'Elevation profile from 400 m to 512 m'}),
  ).toBeOnTheScreen();
});

it('draws no line across a gap', async () => {
  await renderRoute(
    {},
    {
      geometry: buildGeometry([0, 200, 800, 1000]),
      gapIndices: [2],
      elevationsM: null,
    },
  );

  const {polylines} = screen.getByTestId('MapView').props;
  expect(polylines.map(polyline => polyline.points.length)).toEqual([
    2, 2, 2, 2,
  ]);
});

it('moves the marker on the chart', async () => {
  await renderRoute({position: getCoordinates(1000)});

  expect(screen.getByTestId('ElevationMarker')).toHaveStyle({left: '50%'});
});

it('continues on the return leg', async () => {
  const {moveTo} = await renderRoute({position: getCoordinates(1000)});

  await moveTo(600);

  expect(screen.getByText('On the route · 600 m to go')).toBeOnTheScreen();
});

it('reports the arrival', async () => {
  const {moveTo} = await renderRoute({position: getCoordinates(1000)});

  await moveTo(5);

  expect(screen.getByText('You have reached the finish')).toBeOnTheScreen();
});

it('offers directions to the start from a distance', async () => {
  const {pressButton, platform} = await renderRoute({
    position: getCoordinates(-3000),
  });

  await pressButton('Directions to the start');

  expect(platform.linking.openedUrls).toEqual([
    expect.stringContaining('48.4'),
  ]);
});

describe('while following', () => {
  async function startFollowing() {
    const context = await renderRoute({position: getCoordinates(300)});
    await context.pressButton('Follow my position');
    return context;
  }

  it('shows the distance done', async () => {
    await startFollowing();

    expect(screen.getByText('300 m')).toBeOnTheScreen();
  });

  it('centres the map on the snapped position', async () => {
    const {moveTo, mapHandle} = await startFollowing();

    await moveTo(400, 20);

    expect(mapHandle.moveCamera.mock.lastCall[0].center).toEqual({
      lat: expect.closeTo(getCoordinates(400).lat, 6),
      lon: TOWN_CENTER.lon,
    });
  });

  it('warns off the route', async () => {
    const {moveTo} = await startFollowing();

    await moveTo(400, 120);

    expect(screen.getByText('Off the route · 120 m away')).toBeOnTheScreen();
  });

  it('reports a lost signal', async () => {
    const {platform, runAndSettle} = await startFollowing();

    await runAndSettle(() => platform.location.setPosition(null));

    expect(screen.getByText('No location signal')).toBeOnTheScreen();
  });

  it('returns to the whole route when stopped', async () => {
    const {pressButton, mapHandle} = await startFollowing();

    await pressButton('Stop following');

    expect(mapHandle.moveCamera.mock.lastCall[0]).toHaveProperty('bounds');
  });
});

it('offers the settings when following is not permitted', async () => {
  const {pressButton} = await renderRoute({permissions: {location: 'blocked'}});

  await pressButton('Follow my position');

  expect(
    await screen.findByRole('button', {name: 'Open settings'}),
  ).toBeOnTheScreen();
});

it('removes a deleted route although the server becomes unreachable', async () => {
  const {server, services, runAndSettle} = await renderRoute({}, {id: 'hike'});
  server.stubRoute('GET /content/:type/:id', 'unreachable');
  server.publish({deletedItems: [{type: 'route', id: 'hike'}]});

  await runAndSettle(() => services.sync.run('manual'));

  expect(screen.queryByRole('img', {name: /Elevation profile/})).toBeNull();
});
