import {createTestServices} from '../../testing/testPlatform';
import {createAppServices} from '../appServices';
import {SMALL_TOWN, TOWN_MAP_PATHS} from './testing/smallTown';
import {getTownMapDownload} from './townMapDownload';

async function setUpDownload() {
  const {platform, services} = await createTestServices({
    content: {municipality: SMALL_TOWN},
  });
  const download = getTownMapDownload(services);
  const getMissingPaths = () =>
    TOWN_MAP_PATHS.filter(path => !platform.files.exists(path));

  function runAfterFirstTile(action) {
    const unsubscribe = download.activity.subscribe(() => {
      if (download.activity.get().storedCount !== 1) return;
      unsubscribe();
      action();
    });
  }
  return {platform, download, getMissingPaths, runAfterFirstTile};
}

it('stores every tile under the path that the map reads', async () => {
  const {download, getMissingPaths} = await setUpDownload();

  await download.startDownload();

  expect(getMissingPaths()).toEqual([]);
});

it('downloads only the missing tiles after a cancellation and a restart', async () => {
  const {platform, download, getMissingPaths, runAfterFirstTile} =
    await setUpDownload();
  runAfterFirstTile(download.cancelDownload);
  await download.startDownload();
  const missingPaths = getMissingPaths();
  const downloadFile = jest.spyOn(platform.files, 'download');

  await getTownMapDownload(createAppServices(platform)).startDownload();

  expect(missingPaths.length).toBeGreaterThan(0);
  expect(downloadFile.mock.calls.map(([, path]) => path)).toEqual(missingPaths);
});

it('continues past a tile that fails, and reports it', async () => {
  const {platform, download, getMissingPaths} = await setUpDownload();
  jest
    .spyOn(platform.files, 'download')
    .mockRejectedValueOnce(new Error('status 503'));

  await download.startDownload();

  expect(getMissingPaths()).toEqual([TOWN_MAP_PATHS[0]]);
  expect(download.activity.get().failure).toBe('network');
});

it('stops early when every request fails', async () => {
  const {platform, download} = await setUpDownload();
  const downloadFile = jest
    .spyOn(platform.files, 'download')
    .mockRejectedValue(new Error('status 503'));

  await download.startDownload();

  expect(downloadFile.mock.calls.length).toBeLessThan(TOWN_MAP_PATHS.length);
});

it('reports a disk that fills during the download', async () => {
  const {platform, download, runAfterFirstTile} = await setUpDownload();
  runAfterFirstTile(platform.files.failWrites);

  await download.startDownload();

  expect(download.activity.get()).toMatchObject({
    isRunning: false,
    failure: 'storage',
  });
});

it('replaces an empty tile that the map cached', async () => {
  const {platform, download} = await setUpDownload();
  platform.files.writeFile(TOWN_MAP_PATHS[0], new Uint8Array(0));

  await download.startDownload();

  expect(
    platform.files.entries.get(TOWN_MAP_PATHS[0]).bytes.length,
  ).toBeGreaterThan(0);
});
