import {createDeviceIdentityGetter} from '../auth/deviceIdentity';
import {createSessionManager} from '../auth/sessionManager';
import type {PlatformServices} from '../platform/PlatformServices';
import {createApiClient} from './api/apiClient';
import {migrateDatabase} from './database/migrateDatabase';
import {createMinuteClock} from './device/minuteClock';
import {createPermissionStore} from './device/permissionStore';
import {createPositionStore} from './device/positionStore';
import {createJobRunner} from './jobRunner';
import {createThumbnailStore} from './media/thumbnailStore';
import {createQueryClient} from './query/createQueryClient';
import {createAppI18n} from './settings/createAppI18n';
import {createSettingsStore} from './settings/settingsStore';
import {createAppStore} from './store/createAppStore';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncTask,
} from './sync/syncEngine';

/** The platform without its components, which code outside React never needs. */
export type HeadlessPlatform = Omit<PlatformServices, 'components'>;

function createCoreServices(platform: HeadlessPlatform) {
  const store = createAppStore();
  const queryClient = createQueryClient();
  const settings = createSettingsStore(platform.database);
  const getDeviceIdentity = createDeviceIdentityGetter(platform);

  return {
    platform,
    store,
    queryClient,
    settings,
    i18n: createAppI18n(platform, settings),
    /** For public routes. */
    api: createApiClient(platform),
    /** Authenticates with the device secret. */
    deviceApi: createApiClient(platform, {
      getToken: async () => (await getDeviceIdentity()).deviceSecret,
    }),
    getDeviceIdentity,
    sessions: {
      staff: createSessionManager('staff', {platform, store, queryClient}),
      business: createSessionManager('business', {
        platform,
        store,
        queryClient,
      }),
    },
    thumbnails: createThumbnailStore(platform),
    permissions: createPermissionStore(platform),
    position: createPositionStore(platform),
    minuteClock: createMinuteClock(platform),
    jobs: createJobRunner(),
  };
}

export type CoreServices = ReturnType<typeof createCoreServices>;

export interface AppServices extends CoreServices {
  sync: SyncEngine;
}

/**
 * Migrates the database and creates the services, without React and without starting any work. The app calls
 * `getAppServices`; in a test, a second call with the same platform simulates a restart.
 */
export function createAppServices(
  platform: HeadlessPlatform,
  syncTasks: readonly SyncTask[] = [],
): AppServices {
  migrateDatabase(platform.database);
  const core = createCoreServices(platform);
  const services: AppServices = {
    ...core,
    sync: createSyncEngine(core, syncTasks, () => services),
  };
  return services;
}
