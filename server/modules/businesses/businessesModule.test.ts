import type {BusinessWithAccessCode} from '@townbell/domain/businesses/business';
import {buildOffer, buildPlace} from '@townbell/domain/testing/builders';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import {beforeEach, describe, expect, it} from 'vitest';

import {seedItem} from '../../testing/seedItems';
import {type AccountClient, signInAsStaff} from '../../testing/signIn';
import {downloadItems} from '../../testing/SyncReplica';
import {createTestClient} from '../../testing/testClient';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {businesses} from './schema';

let server: TestServer;
let staff: AccountClient;
let business: BusinessWithAccessCode;

beforeEach(async () => {
  server = await createTestServer();
  staff = await signInAsStaff(server);
  await seedItem(server, 'place', buildPlace({id: 'cafe'}));
  business = (
    await staff.post('/businesses', {name: 'Bakery', placeIds: ['cafe']})
  ).json();
});

function postAccessCode(accessCode: string, instance = server) {
  return instance.anonymous.post('/auth/business', {accessCode});
}

async function signInAsOwner() {
  return createTestClient(
    server.api,
    (await postAccessCode(business.accessCode)).json().token,
  );
}

describe('an access code', () => {
  it('starts a session', async () => {
    const owner = await signInAsOwner();

    expect((await owner.get('/auth/session')).json()).toMatchObject({
      id: business.id,
      places: [{id: 'cafe'}],
    });
  });

  it.each(['', ' '])(
    'is accepted in lower case with %j for each hyphen',
    async separator => {
      expect(
        (
          await postAccessCode(
            business.accessCode.toLowerCase().replaceAll('-', separator),
          )
        ).statusCode,
      ).toBe(200);
    },
  );

  it('is not stored', async () => {
    const storedText = JSON.stringify(
      await server.context.database.select().from(businesses),
    );

    expect(storedText.replaceAll('-', '')).not.toContain(
      business.accessCode.replaceAll('-', ''),
    );
  });

  it('is replaced by rotation', async () => {
    const {accessCode} = (
      await staff.post(`/businesses/${business.id}/access-code`)
    ).json();

    expect((await postAccessCode(business.accessCode)).json().code).toBe(
      'invalid_code',
    );
    expect((await postAccessCode(accessCode)).statusCode).toBe(200);
  });

  it('is refused while the business is suspended', async () => {
    await staff.patch(`/businesses/${business.id}`, {isSuspended: true});

    expect((await postAccessCode(business.accessCode)).json().code).toBe(
      'business_suspended',
    );
  });
});

describe('after ten wrong codes', () => {
  beforeEach(() =>
    Promise.all(Array.from({length: 10}, () => postAccessCode('wrong'))),
  );

  it('another instance throttles the next', async () => {
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
    });

    expect((await postAccessCode('wrong', otherServer)).statusCode).toBe(429);
  });

  it('an owner at the same address still signs in', async () => {
    expect((await postAccessCode(business.accessCode)).statusCode).toBe(200);
  });

  it('the throttle expires', async () => {
    server.clock.advanceBy(MS_PER_HOUR);

    expect((await postAccessCode('wrong')).statusCode).toBe(401);
  });
});

describe('managing a business', () => {
  const patchBusiness = (patch: object) =>
    staff.patch(`/businesses/${business.id}`, patch);
  const actions = {
    rotation: () => staff.post(`/businesses/${business.id}/access-code`),
    suspension: () => patchBusiness({isSuspended: true}),
    deletion: () => staff.delete(`/businesses/${business.id}`),
    unassignment: () => patchBusiness({placeIds: []}),
  };

  it.each(['rotation', 'suspension', 'deletion'] as const)(
    'ends its sessions on %s',
    async actionName => {
      const owner = await signInAsOwner();

      await actions[actionName]();

      expect((await owner.get('/offers')).statusCode).toBe(401);
    },
  );

  it.each(['suspension', 'deletion', 'unassignment'] as const)(
    'withdraws its offers on %s',
    async actionName => {
      await seedItem(
        server,
        'offer',
        buildOffer({businessId: business.id, placeId: 'cafe'}),
      );

      await actions[actionName]();

      expect(await downloadItems(server, 'offer')).toEqual([]);
    },
  );

  it('keeps its offers on renaming', async () => {
    const offer = await seedItem(
      server,
      'offer',
      buildOffer({businessId: business.id, placeId: 'cafe'}),
    );

    await patchBusiness({name: 'Patisserie'});

    expect(await downloadItems(server, 'offer')).toEqual([offer]);
  });

  it('refuses an unknown place', async () => {
    expect(
      (await patchBusiness({placeIds: ['unknown']})).json().fieldErrors,
    ).toEqual({placeIds: {code: 'not_found'}});
  });

  it('refuses a save over a newer change', async () => {
    await patchBusiness({name: 'First'});

    expect(
      (
        await patchBusiness({
          name: 'Second',
          expectedUpdatedAt: business.updatedAt,
        })
      ).json().code,
    ).toBe('edit_conflict');
  });

  it('lists it without its access code', async () => {
    const {accessCode, ...expectedBusiness} = business;

    expect((await staff.get('/businesses?search=bak')).json().items).toEqual([
      expectedBusiness,
    ]);
  });
});
