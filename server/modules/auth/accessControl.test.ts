import {buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {describe, expect, it} from 'vitest';

import {createApi} from '../../http/createApi';
import {seedItem} from '../../testing/seedItems';
import {
  createDeviceClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../testing/signIn';
import {createTestClient} from '../../testing/testClient';
import {createTestServer} from '../../testing/testServer';
import {registerAccessControl} from './accessControl';
import {staffUsers} from './schema';

describe('a session', () => {
  it('of a business lists its own places', async () => {
    const server = await createTestServer();
    const place = await seedItem(server, 'place', buildPlace());
    const business = await signInAsBusiness(server, [place.id]);

    const response = await business.get('/auth/session');

    expect(response.json()).toEqual({
      role: 'business',
      id: business.id,
      displayName: 'Bakery',
      places: [place],
    });
  });

  it.each([
    [29, 200],
    [31, 401],
  ])('of %i days is answered with %i', async (ageDays, expectedStatus) => {
    const server = await createTestServer();
    const staff = await signInAsStaff(server);

    server.clock.advanceBy(ageDays * MS_PER_DAY);

    expect((await staff.get('/auth/session')).statusCode).toBe(expectedStatus);
  });

  it('ends when the account is removed', async () => {
    const server = await createTestServer();
    const staff = await signInAsStaff(server);

    await server.context.database.delete(staffUsers);

    expect((await staff.get('/auth/session')).json().code).toBe('unauthorized');
  });

  it('is refused when another secret signed its token', async () => {
    const server = await createTestServer();
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
      sessionSecret: 'another secret',
    });
    const {token} = await signInAsStaff(otherServer);

    const response = await createTestClient(server.api, token).get(
      '/auth/session',
    );

    expect(response.statusCode).toBe(401);
  });

  it('is not granted to a device secret', async () => {
    const server = await createTestServer();

    expect(
      (await createDeviceClient(server).get('/auth/session')).statusCode,
    ).toBe(401);
  });
});

describe('access rules', () => {
  it('are required on every route', async () => {
    const {context} = await createTestServer();
    const api = await createApi(context.logger, false);
    registerAccessControl(api, context);

    expect(() => api.get('/unguarded', () => 'secret')).toThrow(
      'route (GET /unguarded) must declare config.access',
    );
  });

  it('appear in the OpenAPI document', async () => {
    const {anonymous} = await createTestServer();

    const {paths} = (await anonymous.get('/openapi.json')).json();

    expect(paths['/auth/session'].get['x-access']).toEqual([
      'staff',
      'editor',
      'business',
    ]);
  });
});
