import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {createTestServer, type TestServer} from '../../../testing/testServer';
import {
  buildGeoJson,
  buildGpx,
  buildOsmNode,
  buildTrack,
} from '../testing/importFiles';
import {
  deleteStoredItems,
  editStoredItems,
  listStoredItems,
  runImport,
} from '../testing/runImport';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

function importNode(tags = {}, isDryRun = false) {
  return runImport(server, buildGeoJson(buildOsmNode(1, tags)), {
    kind: 'places',
    isDryRun,
  });
}

function importRows(...rows: string[]) {
  return runImport(server, ['id,name,lat,lon', ...rows].join('\n'), {
    kind: 'places',
    category: 'sight',
  });
}

describe('importing places', () => {
  it('counts but writes nothing in a dry run', async () => {
    expect(await importNode({}, true)).toMatchObject({createdCount: 1});
    expect(await listStoredItems(server, 'place')).toEqual([]);
  });

  it('changes nothing when it is repeated a day later', async () => {
    await importNode({opening_hours: 'Mo-Fr 09:00-18:00; PH off'});
    const places = await listStoredItems(server, 'place');
    server.clock.setNow('2027-05-13T10:00Z');

    expect(
      await importNode({opening_hours: 'Mo-Fr 09:00-18:00; PH off'}),
    ).toMatchObject({createdCount: 0, updatedCount: 0, unchangedCount: 1});
    expect(await listStoredItems(server, 'place')).toEqual(places);
  });

  it('keeps an edited field and updates the others', async () => {
    await importNode();
    await editStoredItems(server, 'place', {name: 'Café am Markt'});

    const result = await importNode({phone: '07121 100'});

    expect(result).toMatchObject({
      updatedCount: 1,
      warnings: [{code: 'edits_kept', params: {fields: 'name'}}],
    });
    expect(await listStoredItems(server, 'place')).toMatchObject([
      {id: 'osm-n1', name: 'Café am Markt', phone: '07121 100'},
    ]);
  });

  it('does not restore a deleted place, even after its row was corrected', async () => {
    await importRows(',Well,48.4,9.2');
    await deleteStoredItems(
      server,
      'place',
      await listStoredItems(server, 'place'),
    );

    expect(await importRows(',Well,48.4001,9.2')).toMatchObject({
      createdCount: 0,
      skippedRows: [{code: 'deleted_by_staff'}],
    });
  });

  it('updates a row that was renamed', async () => {
    await importRows('7,Well,48.4,9.2');

    await importRows('7,Old well,48.4,9.2');

    expect(await listStoredItems(server, 'place')).toMatchObject([
      {name: 'Old well'},
    ]);
  });

  it('writes nothing when a later batch fails', async () => {
    await server.context.database.execute(
      sql`alter table content_items add check (sort_key <> 'well 299')`,
    );
    const rows = Array.from(
      {length: 300},
      (_, index) => `${index},Well ${index},48.4,9.2`,
    );

    await expect(importRows(...rows)).rejects.toThrow();
    expect(await listStoredItems(server, 'place')).toEqual([]);
  });
});

describe('importing a route', () => {
  it('replaces the route with a corrected track', async () => {
    await runImport(
      server,
      buildGpx(buildTrack([{northM: 0}, {northM: 1000}])),
      {kind: 'routes', type: 'hiking'},
    );

    await runImport(
      server,
      buildGpx(buildTrack([{northM: 10}, {northM: 1110}])),
      {kind: 'routes', type: 'hiking'},
    );

    expect(await listStoredItems(server, 'route')).toMatchObject([
      {name: 'Ridge walk', type: 'hiking', lengthKm: 1.1},
    ]);
  });
});
