import type {SqlJsStatic} from 'sql.js';

import {FakePushGateway} from '../push/fakePushGateway';
import {createFakeCalendar} from './fakeCalendar';
import {createFakeClock} from './fakeClock';
import {createFakeConnectivity} from './fakeConnectivity';
import {createFakeDatabase} from './fakeDatabase';
import {createFakeDevice} from './fakeDevice';
import {createFakeDocuments} from './fakeDocuments';
import {createFakeFileStore} from './fakeFileStore';
import {createFakeLifecycle} from './fakeLifecycle';
import {createFakeLinking} from './fakeLinking';
import {createFakeLocation} from './fakeLocation';
import {createFakeNotifications} from './fakeNotifications';
import {createFakeOrientation} from './fakeOrientation';
import {createFakePermissions} from './fakePermissions';
import {createFakePhotos} from './fakePhotos';
import {createFakeSecureStorage} from './fakeSecureStorage';

/** Returns every platform service except `components`, with default options. Spread the result to replace one. */
export function createFakePlatform(sqlJs: SqlJsStatic, apiUrl: string) {
  const clock = createFakeClock();
  return {
    apiUrl,
    clock,
    database: createFakeDatabase(sqlJs),
    files: createFakeFileStore({clock}),
    secureStorage: createFakeSecureStorage(),
    device: createFakeDevice(),
    lifecycle: createFakeLifecycle(),
    connectivity: createFakeConnectivity(),
    permissions: createFakePermissions(),
    location: createFakeLocation(),
    orientation: createFakeOrientation(),
    notifications: createFakeNotifications(),
    push: new FakePushGateway(),
    photos: createFakePhotos(),
    documents: createFakeDocuments(),
    calendar: createFakeCalendar(),
    linking: createFakeLinking(),
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
