import {SYNC_PAGE_SIZE} from '@townbell/domain/sync/syncPage';
import {buildPlace} from '@townbell/domain/testing/builders';
import fc from 'fast-check';
import {beforeEach, describe, expect, it} from 'vitest';

import {seedItem, seedItems} from '../../testing/seedItems';
import {SyncReplica} from '../../testing/SyncReplica';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {selectItems} from '../content/contentQueries';
import {deleteItems} from '../content/deleteItems';
import {writeContent} from '../content/writeContent';

let server: TestServer;
let replica: SyncReplica;

beforeEach(async () => {
  server = await createTestServer();
  replica = new SyncReplica();
});

function seedPlaces(count: number) {
  return seedItems(
    server,
    'place',
    Array.from({length: count}, () => buildPlace()),
  );
}

function deletePlace({context}: TestServer, id: string) {
  return writeContent(context, transaction =>
    deleteItems(transaction, 'place', [id]),
  );
}

function indexById(items: {id: string}[]) {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

async function expectReplicaToConverge() {
  await replica.pullAllPages(server);
  expect(indexById(replica.getItems('place'))).toEqual(
    indexById(await selectItems(server.context.database, 'place')),
  );
}

/** Copies the content tables, and returns a function that puts the copies back. */
async function createBackup() {
  const columnsByTable = {
    content_items: 'type, id, item, search_key, sort_key',
    sync_entries: '*',
    sync_commits: '*',
    sync_state: '*',
  };
  const {$client: pool} = server.context.database;
  for (const [table, columns] of Object.entries(columnsByTable))
    await pool.query(
      `create table ${table}_backup as select ${columns} from ${table}`,
    );
  return async () => {
    for (const table of Object.keys(columnsByTable))
      await pool.query(
        `truncate ${table}; insert into ${table} table ${table}_backup`,
      );
  };
}

describe('sync loses nothing', () => {
  it('under concurrent writes and deletions on two instances', async () => {
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
    });
    const operations = fc.sample(
      fc.record({
        instance: fc.constantFrom(server, otherServer),
        placeIndex: fc.nat(80),
        isDeletion: fc.boolean(),
      }),
      200,
    );
    async function runWriter(writerIndex: number) {
      for (const [
        index,
        {instance, placeIndex, isDeletion},
      ] of operations.entries()) {
        if (index % 8 !== writerIndex) continue;
        const id = `place-${placeIndex}`;
        await (isDeletion
          ? deletePlace(instance, id)
          : seedItem(
              instance,
              'place',
              buildPlace({id, name: `Name ${index}`}),
            ));
      }
    }

    const progress = {isWriting: true};
    const writers = Promise.all(
      Array.from({length: 8}, (_value, index) => runWriter(index)),
    ).finally(() => {
      progress.isWriting = false;
    });
    while (progress.isWriting) await replica.pullPage(otherServer);
    await writers;

    await expectReplicaToConverge();
  });

  it('when 60 rows of one transaction span a page boundary', async () => {
    await seedPlaces(SYNC_PAGE_SIZE - 30);
    await seedPlaces(60);

    const firstPage = await replica.pullPage(server);
    const secondPage = await replica.pullPage(server);

    expect([firstPage.places.length, secondPage.places.length]).toEqual([
      SYNC_PAGE_SIZE,
      30,
    ]);
    await expectReplicaToConverge();
  });

  it('when read and unread rows change between two pages', async () => {
    const places = await seedPlaces(SYNC_PAGE_SIZE + 30);
    const {places: readPlaces} = await replica.pullPage(server);
    const unreadPlaces = places.filter(
      place => !readPlaces.some(({id}) => id === place.id),
    );

    await seedItems(
      server,
      'place',
      [...readPlaces.slice(-30), ...unreadPlaces].map(place => ({
        ...place,
        name: 'Renamed',
      })),
    );
    await deletePlace(server, readPlaces[0]!.id);

    await expectReplicaToConverge();
  });

  it('when a response is lost between two pages', async () => {
    await seedPlaces(SYNC_PAGE_SIZE + 30);
    await replica.pullPage(server);

    await server.anonymous.get(`/sync?since=${replica.cursor}`);

    await expectReplicaToConverge();
  });

  it('when a restore discards revisions that are then used again', async () => {
    const restoreBackup = await createBackup();
    await seedPlaces(2);
    await replica.pullPage(server);

    await restoreBackup();
    await seedPlaces(3);

    await expectReplicaToConverge();
  });

  it('when a restore brings back a row that an interrupted download had passed', async () => {
    const earlyPlace = await seedItem(server, 'place', buildPlace());
    await seedPlaces(SYNC_PAGE_SIZE + 1);
    const restoreBackup = await createBackup();
    await deletePlace(server, earlyPlace.id);
    await replica.pullPage(server);

    await restoreBackup();

    await expectReplicaToConverge();
  });
});
