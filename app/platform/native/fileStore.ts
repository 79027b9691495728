import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import {mapInTimeSlices} from '../../services/timeSlicing';
import type {AppLifecycle} from '../device';
import type {FileStore, StoredFile} from '../storage';

export function getFileUri(path: string): string {
  return Paths.join(Paths.document, path);
}

/** Replaces `path` only after `write` has succeeded, because Android leaves a partial file after a failure. */
async function writeAtomically(
  path: string,
  write: (temporaryFile: File) => Promise<unknown>,
): Promise<void> {
  const temporaryName = randomUUID();
  try {
    const temporaryFile = new File(Paths.cache, temporaryName);
    await write(temporaryFile);
    const destination = new File(getFileUri(path));
    destination.parentDirectory.create({intermediates: true, idempotent: true});
    await temporaryFile.move(destination, {overwrite: true});
  } finally {
    // `move` changes the URI of its File object, so look the name up again.
    const partialFile = new File(Paths.cache, temporaryName);
    if (partialFile.exists) partialFile.delete();
  }
}

function readDirectory(path: string): {
  files: StoredFile[];
  directoryPaths: string[];
} {
  const directory = new Directory(Paths.document, path);
  const entries = directory.exists ? directory.list() : [];
  return {
    files: entries
      .filter(entry => entry instanceof File)
      .map(file => ({
        path: `${path}/${file.name}`,
        sizeBytes: file.size,
        modifiedAtMs: file.lastModified ?? 0,
      })),
    directoryPaths: entries
      .filter(entry => entry instanceof Directory)
      .map(({name}) => `${path}/${name}`),
  };
}

/** Reads one level of the tree at a time, in slices: the calls are synchronous, and a tile cache is large. */
async function listFiles(
  directoryPaths: string[],
  lifecycle: AppLifecycle,
): Promise<StoredFile[]> {
  if (directoryPaths.length === 0) return [];
  const listings = await mapInTimeSlices(
    directoryPaths,
    readDirectory,
    lifecycle,
  );
  const nestedFiles = await listFiles(
    listings.flatMap(listing => listing.directoryPaths),
    lifecycle,
  );
  return [...listings.flatMap(listing => listing.files), ...nestedFiles];
}

export function createFileStore(lifecycle: AppLifecycle): FileStore {
  return {
    getUri: getFileUri,
    exists: path => Paths.info(getFileUri(path)).exists,
    getFreeBytes: () => Paths.availableDiskSpace,
    download: (url, path, headers) =>
      writeAtomically(path, file =>
        File.downloadFileAsync(url, file, {headers}),
      ),
    importFile: (temporaryUri, path) =>
      writeAtomically(path, file => new File(temporaryUri).copy(file)),
    remove: path =>
      new Promise(resolve => {
        const uri = getFileUri(path);
        const {exists, isDirectory} = Paths.info(uri);
        if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
        resolve();
      }),
    listFiles: directory => listFiles([directory], lifecycle),
    appendUpload(body, fieldName, {uri, name, mimeType}) {
      // XMLHttpRequest, which axios uses, streams such a part from disk. Expo's global `fetch` rejects it.
      body.append(fieldName, {uri, name, type: mimeType} as unknown as Blob);
      return Promise.resolve();
    },
  };
}
