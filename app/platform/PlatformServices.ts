import type {Clock} from '@townbell/domain/time/clock';
import type {AxiosAdapter} from 'axios';
import type {BaseSQLiteDatabase} from 'drizzle-orm/sqlite-core';

import type {PlatformComponents} from './components';
import type {
  AppLifecycle,
  Connectivity,
  DeviceInfo,
  Permissions,
} from './device';
import type {
  CalendarEditor,
  DocumentPicker,
  ExternalLinks,
  PhotoService,
} from './integrations';
import type {NotificationService} from './notifications';
import type {PushService} from './push';
import type {LocationService, OrientationService} from './sensors';
import type {FileStore, SecureStorage} from './storage';

/** Drizzle on an open SQLite connection. The app applies its own migrations. */
export type LocalDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** Everything that the app needs from the device. An entry point creates it and passes it to `<App>`. */
export interface PlatformServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** The transport of API requests. The default is axios's adapter for the runtime. */
  httpAdapter?: AxiosAdapter;
  clock: Clock;
  database: LocalDatabase;
  files: FileStore;
  secureStorage: SecureStorage;
  device: DeviceInfo;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  permissions: Permissions;
  location: LocationService;
  orientation: OrientationService;
  notifications: NotificationService;
  push: PushService;
  photos: PhotoService;
  documents: DocumentPicker;
  calendar: CalendarEditor;
  linking: ExternalLinks;
  components: PlatformComponents;
}
