import {randomBytes, randomUUID} from 'node:crypto';

import type {StaffRole} from '@townbell/domain/auth/session';

import type {Server} from '../createServer';
import {staffUsers} from '../modules/auth/schema';
import {businesses} from '../modules/businesses/schema';
import {createTestClient, type TestClient} from './testClient';

export type AccountClient = TestClient & {id: string};

/** Creates a staff account and returns a client with its session. */
export async function signInAsStaff(
  {api, context}: Server,
  role: StaffRole = 'staff',
): Promise<AccountClient> {
  const id = randomUUID();
  await context.database
    .insert(staffUsers)
    .values({id, role, email: `${id}@town.example`, displayName: 'Clerk'});
  return {
    id,
    ...createTestClient(
      api,
      context.sessionTokens.issueToken({accountType: 'staffUser', id}),
    ),
  };
}

/** Creates a business that owns `placeIds` and returns a client with its session. */
export async function signInAsBusiness(
  {api, context}: Server,
  placeIds: string[] = [],
): Promise<AccountClient> {
  const id = randomUUID();
  await context.database.insert(businesses).values({
    id,
    placeIds,
    name: 'Bakery',
    searchKey: 'bakery',
    accessCodeHash: id,
    updatedAt: context.clock.getNow(),
  });
  return {
    id,
    ...createTestClient(
      api,
      context.sessionTokens.issueToken({
        accountType: 'business',
        id,
        sessionVersion: 0,
      }),
    ),
  };
}

/** Returns a client with a new device secret, and a new `deviceId` as its `id`. */
export function createDeviceClient({api}: Server): AccountClient {
  return {
    id: randomUUID(),
    ...createTestClient(api, randomBytes(32).toString('hex')),
  };
}
