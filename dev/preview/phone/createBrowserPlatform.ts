import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import {createLongPollTransport} from '../../../app/notifications/transport/longPollTransport';
import type {PushService} from '../../../app/platform/push';
import type {SecretName} from '../../../app/platform/storage';
import {getAppServices} from '../../../app/services/getAppServices';
import {
  createFakeDatabase,
  type FakeDatabase,
} from '../../platform/fakeDatabase';
import {createFakeDevice} from '../../platform/fakeDevice';
import {
  createFakeFileStore,
  type FileEntry,
} from '../../platform/fakeFileStore';
import {
  createFakeNotifications,
  type NotificationState,
} from '../../platform/fakeNotifications';
import {createFakePlatform} from '../../platform/fakePlatform';
import {createFakeSecureStorage} from '../../platform/fakeSecureStorage';
import {browserComponents} from '../components/browserComponents';
import {browserDocuments, browserPhotos} from './browserPickers';
import type {PhoneDisk} from './PhoneDisk';
import {readSettings} from './phoneSettings';

const objectUrlsByEntry = new WeakMap<FileEntry, string>();

function getObjectUrl(path: string, entry: FileEntry | undefined): string {
  if (!entry) return `blob:${location.origin}/${path}`;
  const url =
    objectUrlsByEntry.get(entry) ??
    URL.createObjectURL(new Blob([entry.bytes]));
  objectUrlsByEntry.set(entry, url);
  return url;
}

function restoreNotifications(disk: PhoneDisk, hasForegroundService: boolean) {
  const notifications = createFakeNotifications({hasForegroundService});
  const state = disk.getInitialValue('notifications') as
    NotificationState | undefined;
  for (const notification of state?.displayed ?? [])
    void notifications.display(notification);
  for (const {notification, displayAt} of state?.scheduled ?? [])
    void notifications.schedule(notification, displayAt);
  notifications.subscribeToChanges(() =>
    disk.scheduleWrite('notifications', () => notifications.getState()),
  );
  return notifications;
}

/** Returns the fakes, with their stored state on `disk`, the real push transport, and the browser's pickers and components. */
export async function createBrowserPlatform(apiUrl: string, disk: PhoneDisk) {
  const {os, deviceId} = readSettings();
  const sqlJs = await initSqlJs();
  const fakes = createFakePlatform(sqlJs, apiUrl);
  const database: FakeDatabase = createFakeDatabase(sqlJs, {
    image: disk.getInitialValue('database') as Uint8Array | undefined,
    onWrite: () => disk.scheduleWrite('database', () => database.exportImage()),
  });

  const push: PushService = createLongPollTransport(() =>
    getAppServices(platform),
  );

  const platform = {
    ...fakes,
    push,
    database,
    files: createFakeFileStore({
      entries: disk.openMap<string, FileEntry>('file'),
      clock: fakes.clock,
      createUri: getObjectUrl,
    }),
    secureStorage: createFakeSecureStorage(
      disk.openMap<SecretName, string>('secret'),
    ),
    device: {
      ...createFakeDevice({os, deviceId}),
      getLanguageTags: () => [readSettings().languageTag],
    },
    notifications: restoreNotifications(disk, os === 'android'),
    photos: browserPhotos,
    documents: browserDocuments,
    components: browserComponents,
  };
  return platform;
}

export type BrowserPlatform = Awaited<ReturnType<typeof createBrowserPlatform>>;
