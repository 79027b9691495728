import {buildOffer, buildPlace} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {seedItems} from '../../testing/seedItems';
import {
  type AccountClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../testing/signIn';
import {downloadItems, SyncReplica} from '../../testing/SyncReplica';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {endExpiredOffersJob} from './endOffers';

let server: TestServer;
let owner: AccountClient;
let competitor: AccountClient;

beforeEach(async () => {
  server = await createTestServer();
  await seedItems(server, 'place', [
    buildPlace({id: 'cafe', lat: 48.41}),
    buildPlace({id: 'shop'}),
  ]);
  owner = await signInAsBusiness(server, ['cafe']);
  competitor = await signInAsBusiness(server, ['shop']);
});

function postOffer(overrides = {}, client = owner) {
  return client.post(
    '/offers',
    buildOffer({id: 'offer', placeId: 'cafe', ...overrides}),
  );
}

describe('creating an offer', () => {
  it("publishes it with its place's coordinates and the caller as owner", async () => {
    await postOffer({lat: 0, businessId: competitor.id});

    expect(await downloadItems(server, 'offer')).toMatchObject([
      {lat: 48.41, businessId: owner.id},
    ]);
  });

  it('accepts 90 days', async () => {
    expect(
      (
        await postOffer({
          startsAt: '2027-06-01T00:00:00Z',
          endsAt: '2027-08-30T00:00:00Z',
        })
      ).statusCode,
    ).toBe(201);
  });

  it('refuses 90 days and a minute', async () => {
    const response = await postOffer({
      startsAt: '2027-06-01T00:00:00Z',
      endsAt: '2027-08-30T00:01:00Z',
    });

    expect(response.json().fieldErrors).toEqual({
      endsAt: {code: 'period_too_long', limit: 90},
    });
  });

  it('refuses an end in the past that follows the start', async () => {
    const response = await postOffer({
      startsAt: '2027-05-01T00:00:00Z',
      endsAt: '2027-05-11T00:00:00Z',
    });

    expect(response.json().fieldErrors).toEqual({
      endsAt: {code: 'end_in_past'},
    });
  });
});

describe('a draft', () => {
  it('never appears in sync', async () => {
    const replica = await new SyncReplica().pullAllPages(server);

    await postOffer({status: 'draft'});

    expect(await replica.pullPage(server)).toMatchObject({
      offers: [],
      deletedItems: [],
    });
  });

  it('is not served by GET /content', async () => {
    await postOffer({status: 'draft'});

    expect(
      (await server.anonymous.get('/content/offer/offer')).statusCode,
    ).toBe(404);
  });

  it('is removed from sync if it was active', async () => {
    await postOffer();
    const replica = await new SyncReplica().pullAllPages(server);

    await owner.patch('/offers/offer', {status: 'draft'});

    expect((await replica.pullPage(server)).deletedItems).toEqual([
      {type: 'offer', id: 'offer'},
    ]);
  });
});

describe('another business', () => {
  beforeEach(() => postOffer({status: 'draft'}));

  it('cannot list the offer', async () => {
    expect(
      (await competitor.get(`/offers?businessId=${owner.id}`)).json().items,
    ).toEqual([]);
  });

  it.each(['GET', 'PATCH', 'DELETE'] as const)(
    'gets 404 for %s',
    async method => {
      expect(
        (
          await competitor.request({
            method,
            url: '/offers/offer',
            body: {title: 'Changed'},
          })
        ).statusCode,
      ).toBe(404);
    },
  );

  it('cannot read the offer by posting its id', async () => {
    expect((await postOffer({status: 'draft'}, competitor)).json().code).toBe(
      'already_exists',
    );
  });

  it("cannot create an offer at the owner's place", async () => {
    expect(
      (await postOffer({id: 'other'}, competitor)).json().fieldErrors,
    ).toEqual({placeId: {code: 'not_own_place'}});
  });

  it("cannot move an offer to the owner's place", async () => {
    await postOffer({id: 'other', placeId: 'shop'}, competitor);

    expect(
      (await competitor.patch('/offers/other', {placeId: 'cafe'})).json()
        .fieldErrors,
    ).toEqual({placeId: {code: 'not_own_place'}});
  });
});

describe('staff', () => {
  let staff: AccountClient;

  beforeEach(async () => {
    staff = await signInAsStaff(server);
    await postOffer();
  });

  it('take an offer down', async () => {
    await staff.patch('/offers/offer', {status: 'ended'});

    expect(await downloadItems(server, 'offer')).toEqual([]);
    expect(
      (await owner.get('/offers?status=ended')).json().items,
    ).toMatchObject([{isTakenDown: true}]);
  });

  it('keep the owner from publishing a taken-down offer again', async () => {
    await staff.patch('/offers/offer', {status: 'ended'});

    expect(
      (await owner.patch('/offers/offer', {status: 'active'})).statusCode,
    ).toBe(403);
  });

  it('cannot reword an offer', async () => {
    expect(
      (await staff.patch('/offers/offer', {title: 'Changed'})).statusCode,
    ).toBe(403);
  });
});

describe('endExpiredOffersJob', () => {
  it('ends only expired offers, also when two instances run it at once', async () => {
    await postOffer({id: 'expired', endsAt: '2027-05-13T00:00:00Z'});
    await postOffer({id: 'current', endsAt: '2027-05-14T00:00:00Z'});
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
    });

    server.clock.setNow('2027-05-13T00:00:00Z');
    await Promise.all(
      [server, otherServer].map(({context}) =>
        endExpiredOffersJob.run(context),
      ),
    );

    expect(
      (await owner.get('/offers?status=ended')).json().items,
    ).toMatchObject([{id: 'expired'}]);
    expect(await downloadItems(server, 'offer')).toMatchObject([
      {id: 'current'},
    ]);
  });
});
