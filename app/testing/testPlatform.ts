import type {SyncPage} from '@townbell/domain/sync/syncPage';
import {TEST_NOW} from '@townbell/domain/testing/builders';
import initSqlJs from 'sql.js';

import {
  createFakeDevice,
  type FakeDeviceOptions,
} from '../../dev/platform/fakeDevice';
import {createFakeFileStore} from '../../dev/platform/fakeFileStore';
import type {FakePosition} from '../../dev/platform/fakeLocation';
import {
  createFakePermissions,
  type PermissionStatuses,
} from '../../dev/platform/fakePermissions';
import {createFakePlatform} from '../../dev/platform/fakePlatform';
import type {SessionKind} from '../auth/sessionSlice';
import {createAppServices} from '../services/appServices';
import type {Settings} from '../services/settings/settingsSchema';
import {createStubServer} from './stubServer';

export const TEST_API_URL = 'https://api.town.example';

export interface TestPlatformOptions extends FakeDeviceOptions {
  /** Synced before the test starts, with the builders' municipality by default. Null is a fresh install. */
  content?: Partial<SyncPage> | null;
  settings?: Partial<Settings>;
  /** The clock is stopped at this instant. The default is `TEST_NOW`. */
  now?: Date;
  isConnected?: boolean;
  permissions?: Partial<PermissionStatuses>;
  /** Also grants the location permission, unless `permissions` says otherwise. */
  position?: FakePosition;
  /** Stores the token `staff-token` or `business-token`. */
  signedInAs?: SessionKind;
}

/** Returns the fake platform, without components, and the stub server that answers its requests. */
export async function createTestPlatform(options: TestPlatformOptions = {}) {
  const {content = {}, now = TEST_NOW, position, signedInAs} = options;
  const server = createStubServer();
  const defaults = createFakePlatform(await initSqlJs(), TEST_API_URL);
  const platform = {
    ...defaults,
    httpAdapter: server.adapter,
    device: createFakeDevice(options),
    // A downloaded or imported file contains its source URI.
    files: createFakeFileStore({
      clock: defaults.clock,
      fetchBytes: uri => Promise.resolve(Uint8Array.from(Buffer.from(uri))),
    }),
    permissions: createFakePermissions({
      ...(position !== undefined && {location: 'granted'}),
      ...options.permissions,
    }),
  };
  platform.clock.setNow(now);
  platform.location.setPosition(position ?? null);

  const earlierLaunch = createAppServices(platform);
  earlierLaunch.settings.update(options.settings ?? {});
  if (signedInAs) {
    await earlierLaunch.sessions[signedInAs].signIn(`${signedInAs}-token`);
  }
  if (content) {
    server.publish(content);
    const {failure} = await earlierLaunch.sync.run('launch');
    if (failure) {
      throw new Error(
        `options.content must be valid, but sync failed (${failure})`,
      );
    }
    await earlierLaunch.jobs.waitUntilIdle();
  }
  platform.connectivity.setConnected(options.isConnected ?? true);

  return {platform, server};
}

/** For tests without React. The services have no sync tasks, and nothing runs until the test starts it. */
export async function createTestServices(options?: TestPlatformOptions) {
  const {platform, server} = await createTestPlatform(options);
  return {platform, server, services: createAppServices(platform)};
}
