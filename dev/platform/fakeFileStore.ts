import {type Clock, systemClock} from '@townbell/domain/time/clock';

import type {FileStore} from '../../app/platform/storage';

export interface FileEntry {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

/** Entries by path. A `Map` qualifies, and so does a subclass that also persists them. */
export interface FileEntries extends Iterable<[string, FileEntry]> {
  get(path: string): FileEntry | undefined;
  set(path: string, entry: FileEntry): unknown;
  delete(path: string): unknown;
}

export interface FakeFileStoreOptions {
  entries?: FileEntries;
  clock?: Clock;
  /** Reads a download or a temporary file. The default is `fetch`. */
  fetchBytes?: (
    uri: string,
    headers?: Record<string, string>,
  ) => Promise<FileEntry['bytes']>;
  /** The default is a `file:` URI that only this store can read. A browser needs an object URL. */
  createUri?: (path: string, entry: FileEntry | undefined) => string;
}

export interface FakeFileStore extends FileStore {
  entries: FileEntries;
  writeFile(path: string, bytes: FileEntry['bytes']): void;
  /** Simulates a full disk. */
  failWrites(): void;
  restoreWrites(): void;
}

const FREE_BYTES = 8_000_000_000;
const DOCUMENT_DIRECTORY_URI = 'file:///documents/';

async function fetchResponseBytes(
  uri: string,
  headers?: Record<string, string>,
): Promise<FileEntry['bytes']> {
  const response = await fetch(uri, {headers});
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createFakeFileStore({
  entries = new Map<string, FileEntry>(),
  clock = systemClock,
  fetchBytes = fetchResponseBytes,
  createUri = path => DOCUMENT_DIRECTORY_URI + path,
}: FakeFileStoreOptions = {}): FakeFileStore {
  let isDiskFull = false;

  function writeFile(path: string, bytes: FileEntry['bytes']): void {
    if (isDiskFull) throw new Error(`no space left to write path (${path})`);
    entries.set(path, {bytes, modifiedAtMs: clock.getNow().getTime()});
  }

  async function readBytes(uri: string): Promise<FileEntry['bytes']> {
    if (!uri.startsWith(DOCUMENT_DIRECTORY_URI)) return fetchBytes(uri);
    const entry = entries.get(uri.slice(DOCUMENT_DIRECTORY_URI.length));
    if (!entry) throw new Error(`no file exists at uri (${uri})`);
    return entry.bytes;
  }

  function listEntries(directory: string): [string, FileEntry][] {
    return [...entries].filter(([path]) => path.startsWith(`${directory}/`));
  }

  return {
    entries,
    writeFile,
    getUri: path => createUri(path, entries.get(path)),
    exists: path => entries.get(path) !== undefined,
    getFreeBytes: () => (isDiskFull ? 0 : FREE_BYTES),
    async download(url, path, headers) {
      writeFile(path, await fetchBytes(url, headers));
    },
    async importFile(temporaryUri, path) {
      writeFile(path, await readBytes(temporaryUri));
    },
    remove(path) {
      entries.delete(path);
      for (const [childPath] of listEntries(path)) entries.delete(childPath);
      return Promise.resolve();
    },
    listFiles: directory =>
      Promise.resolve(
        listEntries(directory).map(([path, {bytes, modifiedAtMs}]) => ({
          path,
          sizeBytes: bytes.length,
          modifiedAtMs,
        })),
      ),
    async appendUpload(body, fieldName, {uri, name, mimeType}) {
      const blob = new Blob([await readBytes(uri)], {type: mimeType});
      body.append(fieldName, blob, name);
    },
    failWrites() {
      isDiskFull = true;
    },
    restoreWrites() {
      isDiskFull = false;
    },
  };
}
