import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import type {FileStore, StoredFile} from '../storage';

function getFile(path: string): File {
  return new File(Paths.document, path);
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
    const destination = getFile(path);
    destination.parentDirectory.create({intermediates: true, idempotent: true});
    await temporaryFile.move(destination, {overwrite: true});
  } finally {
    // `move` changes the URI of its File object, so look the name up again.
    const partialFile = new File(Paths.cache, temporaryName);
    if (partialFile.exists) partialFile.delete();
  }
}

async function listFiles(path: string): Promise<StoredFile[]> {
  // Every call below is synchronous, and a tile cache has thousands of files: let the UI run between directories.
  await new Promise(resolve => setTimeout(resolve, 0));
  const directory = new Directory(Paths.document, path);
  if (!directory.exists) return [];

  const storedFiles: StoredFile[][] = [];
  for (const entry of directory.list()) {
    const entryPath = path ? `${path}/${entry.name}` : entry.name;
    storedFiles.push(
      entry instanceof Directory
        ? await listFiles(entryPath)
        : [
            {
              path: entryPath,
              sizeBytes: entry.size,
              modifiedAtMs: entry.lastModified ?? 0,
            },
          ],
    );
  }
  return storedFiles.flat();
}

export const fileStore: FileStore = {
  getUri: path => Paths.join(Paths.document, path),
  exists: path => Paths.info(Paths.join(Paths.document, path)).exists,
  download: (url, path, headers) =>
    writeAtomically(path, file => File.downloadFileAsync(url, file, {headers})),
  importFile: (temporaryUri, path) =>
    writeAtomically(path, file => new File(temporaryUri).copy(file)),
  remove: path =>
    new Promise(resolve => {
      const uri = Paths.join(Paths.document, path);
      const {exists, isDirectory} = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
      resolve();
    }),
  listFiles,
  appendUpload(body, fieldName, {uri, name, mimeType}) {
    // XMLHttpRequest, which axios uses, streams such a part from disk. Expo's global `fetch` rejects it.
    body.append(fieldName, {uri, name, type: mimeType} as unknown as Blob);
    return Promise.resolve();
  },
};
