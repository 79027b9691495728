import {beforeEach, describe, expect, it} from 'vitest';

import {createTestServer, type TestServer} from '../../../testing/testServer';
import {buildCalendar, buildVEvent} from '../testing/importFiles';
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

function importEvent(...lines: string[]) {
  return runImport(server, buildCalendar(buildVEvent(...lines)), {
    kind: 'events',
  });
}

describe('importing a calendar file', () => {
  it('removes an occurrence that the series no longer has', async () => {
    await importEvent('RRULE:FREQ=WEEKLY;COUNT=3');

    expect(
      await importEvent('RRULE:FREQ=WEEKLY;COUNT=3', 'EXDATE:20270527T170000Z'),
    ).toMatchObject({unchangedCount: 2, removedCount: 1});
    expect(await listStoredItems(server, 'event')).toHaveLength(2);
  });

  it('keeps the events of another file', async () => {
    await importEvent();

    await importEvent('UID:market@town.example');

    expect(await listStoredItems(server, 'event')).toHaveLength(2);
  });

  it('keeps the whole period when its end was edited', async () => {
    await importEvent();
    await editStoredItems(server, 'event', {
      endsAt: '2027-05-20T21:00:00.000Z',
    });

    await importEvent('DTSTART:20270601T170000Z');

    expect(await listStoredItems(server, 'event')).toMatchObject([
      {
        startsAt: '2027-05-20T17:00:00.000Z',
        endsAt: '2027-05-20T21:00:00.000Z',
      },
    ]);
  });

  it('does not continue a series that staff deleted', async () => {
    await importEvent('RRULE:FREQ=MONTHLY');
    await deleteStoredItems(
      server,
      'event',
      await listStoredItems(server, 'event'),
    );
    server.clock.setNow('2027-08-01T10:00Z');

    expect(await importEvent('RRULE:FREQ=MONTHLY')).toMatchObject({
      createdCount: 0,
      skippedRows: [{code: 'deleted_by_staff'}],
    });
  });
});
