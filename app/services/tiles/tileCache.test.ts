import {createTestServices} from '../../testing/testPlatform';
import {SMALL_TOWN, TOWN_MAP_PATHS} from './testing/smallTown';
import {evictTiles, MAX_TILE_CACHE_BYTES, tileEvictionTask} from './tileCache';

const [TOWN_MAP_PATH] = TOWN_MAP_PATHS;
const OLD_PATH = 'tiles/satellite/17/1/1';
const NEW_PATH = 'tiles/standard/18/1/1';

/** Stores the tiles from oldest to newest. */
async function setUpTiles(sizesByPath, settings = {}) {
  const {platform, services} = await createTestServices({
    content: {municipality: SMALL_TOWN},
    settings,
  });
  for (const [path, sizeBytes] of Object.entries(sizesByPath)) {
    platform.files.writeFile(path, new Uint8Array(sizeBytes));
    platform.clock.advance(1000);
  }
  const getPaths = async () =>
    (await platform.files.listFiles('tiles')).map(file => file.path);
  return {services, getPaths};
}

it('evicts the oldest tiles of either layer beyond the limit', async () => {
  const {services, getPaths} = await setUpTiles({
    [OLD_PATH]: 60,
    [NEW_PATH]: 60,
  });

  await evictTiles(services, 100);

  expect(await getPaths()).toEqual([NEW_PATH]);
});

it('neither evicts nor counts the town map', async () => {
  const {services, getPaths} = await setUpTiles(
    {[TOWN_MAP_PATH]: 500, [NEW_PATH]: 60},
    {isTownMapKept: true},
  );

  await evictTiles(services, 100);

  expect(await getPaths()).toEqual([TOWN_MAP_PATH, NEW_PATH]);
});

it('evicts a viewed tile of the town when no town map was downloaded', async () => {
  const {services, getPaths} = await setUpTiles({[TOWN_MAP_PATH]: 500});

  await evictTiles(services, 100);

  expect(await getPaths()).toEqual([]);
});

it('removes an empty tile at launch, also from the town map', async () => {
  const {services, getPaths} = await setUpTiles(
    {[TOWN_MAP_PATH]: 0},
    {isTownMapKept: true},
  );

  await tileEvictionTask.afterSync(services, {trigger: 'launch'});

  expect(await getPaths()).toEqual([]);
});

it('applies the stated limit in the background task', async () => {
  const {services, getPaths} = await setUpTiles({
    [OLD_PATH]: MAX_TILE_CACHE_BYTES,
    [NEW_PATH]: 1,
  });

  await tileEvictionTask.afterSync(services, {trigger: 'background'});

  expect(await getPaths()).toEqual([NEW_PATH]);
});
