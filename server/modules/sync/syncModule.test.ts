import {gunzipSync} from 'node:zlib';

import {
  buildEvent,
  buildMunicipality,
  buildNewsItem,
  buildPlace,
  buildSyncPage,
  TEST_NOW,
} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildMunicipalityConfig} from '../../testing/fakes';
import {seedItem, seedItems} from '../../testing/seedItems';
import {signInAsStaff} from '../../testing/signIn';
import {downloadItems, SyncReplica} from '../../testing/SyncReplica';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {updateSyncWindowsJob} from './updateSyncWindowsJob';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

function seedNews(count: number, ageDays: number) {
  const getPublishedAt = (index: number) =>
    new Date(TEST_NOW.getTime() - ageDays * MS_PER_DAY - index).toISOString();
  return seedItems(
    server,
    'news',
    Array.from({length: count}, (_value, index) =>
      buildNewsItem({publishedAt: getPublishedAt(index)}),
    ),
  );
}

describe('GET /sync', () => {
  it('sends only the public part of the municipality file', async () => {
    expect((await server.anonymous.get('/sync')).json().municipality).toEqual(
      buildMunicipality(),
    );
  });

  it('sends the municipality again after its file changed', async () => {
    const replica = await new SyncReplica().pullAllPages(server);

    await createTestServer({
      databaseUrl: server.databaseUrl,
      municipality: buildMunicipalityConfig({emergencyPhone: '110'}),
    });

    expect((await replica.pullPage(server)).municipality?.emergencyPhone).toBe(
      '110',
    );
  });

  it('sends an empty page after an unchanged save and a restart', async () => {
    const place = await seedItem(server, 'place', buildPlace());
    const replica = await new SyncReplica().pullAllPages(server);
    const {cursor} = replica;

    await seedItem(
      await createTestServer({databaseUrl: server.databaseUrl}),
      'place',
      place,
    );

    expect(await replica.pullPage(server)).toEqual(
      buildSyncPage({cursor, municipality: null}),
    );
  });

  it("serves another instance's write in place of a cached page", async () => {
    await downloadItems(server, 'place');

    const place = await seedItem(
      await createTestServer({databaseUrl: server.databaseUrl}),
      'place',
      buildPlace(),
    );

    expect(await downloadItems(server, 'place')).toEqual([place]);
  });

  it('answers a malformed cursor with a full download', async () => {
    const place = await seedItem(server, 'place', buildPlace());

    expect(
      (await server.anonymous.get('/sync?since=%00')).json(),
    ).toMatchObject({isReset: true, places: [place]});
  });

  it('compresses a large page for a client that accepts gzip', async () => {
    const place = await seedItem(
      server,
      'place',
      buildPlace({description: 'x'.repeat(2000)}),
    );

    const response = await server.anonymous.request({
      url: '/sync',
      headers: {'accept-encoding': 'gzip, deflate'},
    });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(
      JSON.parse(gunzipSync(response.rawPayload).toString()).places,
    ).toEqual([place]);
  });
});

describe('sync windows', () => {
  it('tombstone an event that has ended', async () => {
    const event = await seedItem(server, 'event', buildEvent());
    const replica = await new SyncReplica().pullAllPages(server);

    server.clock.setNow(event.endsAt);
    await updateSyncWindowsJob.run(server.context);

    expect((await replica.pullPage(server)).deletedItems).toEqual([
      {type: 'event', id: event.id},
    ]);
  });

  it('hold all news of 60 days', async () => {
    await seedNews(12, 59);
    await seedNews(3, 61);

    expect(await downloadItems(server, 'news')).toHaveLength(12);
  });

  it('include an older news item again when one of the latest ten is deleted', async () => {
    const [latestItem, ...remainingItems] = await seedNews(11, 100);

    await (await signInAsStaff(server)).delete(`/news/${latestItem!.id}`);

    expect(new Set(await downloadItems(server, 'news'))).toEqual(
      new Set(remainingItems),
    );
  });

  it('do not limit GET /content', async () => {
    server.clock.advanceBy(30 * MS_PER_DAY);
    const event = await seedItem(server, 'event', buildEvent());

    expect(await downloadItems(server, 'event')).toEqual([]);
    expect(
      (await server.anonymous.get(`/content/event/${event.id}`)).json(),
    ).toEqual(event);
  });
});
