/** A file outside the file store, such as the result of a picker. The system may delete it at any time. */
export interface TemporaryFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * Permanent storage. Every `path` is relative to the app's document directory, whose absolute location changes when
 * iOS updates the app: persist paths, never URIs. Writes create missing parent directories.
 */
export interface FileStore {
  /** Returns a URI that image components and `appendUpload` accept. */
  getUri(path: string): string;
  exists(path: string): boolean;
  getFreeBytes(): number;
  /** Rejects, and leaves `path` unchanged, unless the complete body of a 2xx response was written. */
  download(
    url: string,
    path: string,
    headers?: Record<string, string>,
  ): Promise<void>;
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the files below `directory`, recursively. A missing directory has none. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Adds the file at `file.uri` to a multipart request body. */
  appendUpload(
    body: FormData,
    fieldName: string,
    file: Omit<TemporaryFile, 'sizeBytes'>,
  ): Promise<void>;
}

export type SecretName = 'deviceSecret' | 'staffToken' | 'businessToken';

export interface SecureStorage {
  /** Resolves to null when no value is stored. A rejection, as on a locked device, does not mean that. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
