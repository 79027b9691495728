import {screen} from '@testing-library/react-native';

import {
  SMALL_TOWN,
  TOWN_MAP_PATHS,
} from '../../services/tiles/testing/smallTown';
import {createDeferred} from '../../testing/createDeferred';
import {renderScreen} from '../../testing/renderScreen';

const VIEWED_PATH = 'tiles/satellite/17/1/1';

async function renderOfflineData(storedPaths = [], options = {}) {
  const context = await renderScreen('OfflineData', undefined, {
    content: {municipality: SMALL_TOWN},
    setUp({platform}) {
      for (const path of storedPaths)
        platform.files.writeFile(path, new Uint8Array(2000));
    },
    ...options,
  });
  const pressButton = async name =>
    context.user.press(await screen.findByRole('button', {name}));
  await screen.findByText(/^Storage used/);
  return {...context, pressButton};
}

const KEPT_TOWN_MAP = {settings: {isTownMapKept: true}};

it('shows the measured size of the map cache', async () => {
  await renderOfflineData([VIEWED_PATH]);

  expect(screen.getByText('2 kB')).toBeOnTheScreen();
});

it('shows the new time after Update now', async () => {
  const {platform, pressButton} = await renderOfflineData();
  platform.clock.advance(5 * 60_000);

  await pressButton('Update now');

  expect(
    await screen.findByText('Last update: Today, 12:05'),
  ).toBeOnTheScreen();
});

it('offers to resume a cancelled download', async () => {
  const {platform, pressButton} = await renderOfflineData();
  jest
    .spyOn(platform.files, 'download')
    .mockReturnValue(createDeferred().promise);

  await pressButton('Download town map');
  await pressButton('Cancel download');

  expect(
    await screen.findByRole('button', {name: 'Resume download'}),
  ).toBeEnabled();
});

it('reports a full disk', async () => {
  const {platform, pressButton} = await renderOfflineData();
  platform.files.failWrites();

  await pressButton('Download town map');

  expect(
    await screen.findByText(/not enough storage for the map/),
  ).toBeOnTheScreen();
});

it('keeps the town map when the map cache is cleared', async () => {
  const {platform, pressButton} = await renderOfflineData(
    [VIEWED_PATH, ...TOWN_MAP_PATHS],
    KEPT_TOWN_MAP,
  );

  await pressButton('Clear map cache');
  await pressButton('Clear');

  await screen.findByText('0 kB');
  expect([...platform.files.entries.keys()]).toEqual(TOWN_MAP_PATHS);
});

it('keeps viewed tiles when the town map is removed', async () => {
  const {platform, pressButton} = await renderOfflineData(
    [VIEWED_PATH, ...TOWN_MAP_PATHS],
    KEPT_TOWN_MAP,
  );

  await pressButton('Remove town map');
  await pressButton('Remove');

  await screen.findByText('Town map removed');
  expect([...platform.files.entries.keys()]).toEqual([VIEWED_PATH]);
});
