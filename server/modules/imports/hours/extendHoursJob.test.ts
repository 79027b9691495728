import {afterEach, describe, expect, it, vi} from 'vitest';

import {createTestServer} from '../../../testing/testServer';
import {buildGeoJson, buildOsmNode} from '../testing/importFiles';
import {
  editStoredItems,
  listStoredItems,
  runImport,
} from '../testing/runImport';
import {extendHoursJob} from './extendHoursJob';

async function importHours(expression: string) {
  const server = await createTestServer();
  await runImport(
    server,
    buildGeoJson(buildOsmNode(1, {opening_hours: expression})),
    {kind: 'places'},
  );
  return server;
}

afterEach(() => vi.unstubAllEnvs());

describe('imported hours', () => {
  it("do not depend on the server's time zone", async () => {
    vi.stubEnv('TZ', 'America/New_York');

    const server = await importHours('Su 02:30-05:00; Dec 24 off');

    expect(await listStoredItems(server, 'place')).toMatchObject([
      {
        hours: [{weekday: 7, opens: '02:30', closes: '05:00'}],
        hoursExceptions: [],
      },
    ]);
  });

  it('are extended by the job', async () => {
    const server = await importHours('Mo-Su 09:00-18:00; Dec 24 off');
    server.clock.setNow('2028-02-01T03:20Z');

    await extendHoursJob.run(server.context);

    expect(await listStoredItems(server, 'place')).toMatchObject([
      {hoursExceptions: [{startDate: '2028-12-24'}]},
    ]);
  });

  it('are not changed by the job after an edit', async () => {
    const server = await importHours('Mo-Su 09:00-18:00; Dec 24 off');
    await editStoredItems(server, 'place', {
      hours: [{weekday: 1, opens: '10:00', closes: '12:00'}],
    });
    const editedPlaces = await listStoredItems(server, 'place');
    server.clock.setNow('2028-02-01T03:20Z');

    await extendHoursJob.run(server.context);

    expect(await listStoredItems(server, 'place')).toEqual(editedPlaces);
  });
});
