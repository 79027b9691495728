import {File, Paths} from 'expo-file-system';

import {createFakeLifecycle} from '../../../dev/platform/fakeLifecycle';
import {createFileStore} from './fileStore';

const fileStore = createFileStore(createFakeLifecycle());

jest.mock('expo-crypto', () => ({randomUUID: () => 'temporary'}));

const IMAGE_URL = 'https://town.example/media/1';

function mockDownload(content: string, error?: Error) {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => {
      const file = destination as File;
      file.write(content);
      if (error) throw error;
      return file;
    });
}

async function storeFile(path: string, content = 'image') {
  mockDownload(content);
  await fileStore.download(IMAGE_URL, path);
}

const readFile = (path: string) => new File(fileStore.getUri(path)).textSync();

afterEach(() => fileStore.remove('media'));

it('creates the parent directories of a download', async () => {
  await storeFile('media/thumbnails/1', 'complete');

  expect(readFile('media/thumbnails/1')).toBe('complete');
});

it('keeps the previous file when a download fails midway', async () => {
  await storeFile('media/1', 'previous');
  mockDownload('partial', new Error('connection reset'));

  await expect(fileStore.download(IMAGE_URL, 'media/1')).rejects.toThrow(
    'connection reset',
  );

  expect(readFile('media/1')).toBe('previous');
});

it('deletes the partial file of a failed download', async () => {
  mockDownload('partial', new Error('connection reset'));

  await expect(fileStore.download(IMAGE_URL, 'media/1')).rejects.toThrow();

  expect(new File(Paths.cache, 'temporary').exists).toBe(false);
});

it('imports a temporary file over an existing one', async () => {
  await storeFile('media/photo.jpg', 'previous');
  const photo = new File(Paths.cache, 'picked.jpg');
  photo.write('picked');

  await fileStore.importFile(photo.uri, 'media/photo.jpg');

  expect(readFile('media/photo.jpg')).toBe('picked');
});

it('lists nested files by their relative paths', async () => {
  await storeFile('media/14/8/5', 'tile');

  expect(await fileStore.listFiles('media')).toMatchObject([
    {path: 'media/14/8/5', sizeBytes: 4},
  ]);
});

it('lists no files for a missing directory', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

it('removes a directory tree', async () => {
  await storeFile('media/14/8/5');

  await fileStore.remove('media/14');

  expect(fileStore.exists('media/14/8/5')).toBe(false);
});
