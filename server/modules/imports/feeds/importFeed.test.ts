import {describe, expect, it} from 'vitest';

import {buildMunicipalityConfig} from '../../../testing/fakes';
import {createTestServer} from '../../../testing/testServer';
import {startCalendarServer} from '../testing/calendarServer';
import {buildCalendar, buildVEvent} from '../testing/importFiles';
import {editStoredItems, listStoredItems} from '../testing/runImport';
import {readEventFeedsJob} from './importFeed';

/** Returns a server that has read a feed with one concert. */
async function setUpFeed() {
  let answer = {statusCode: 200, body: ''};
  const url = await startCalendarServer((_request, response) =>
    response.writeHead(answer.statusCode).end(answer.body),
  );
  const server = await createTestServer({
    municipality: buildMunicipalityConfig({
      eventFeeds: [{url, category: 'Music'}],
    }),
  });
  async function readFeed(body: string, statusCode = 200) {
    answer = {statusCode, body};
    await readEventFeedsJob.run(server.context);
    return listStoredItems(server, 'event');
  }
  return {
    server,
    readFeed,
    events: await readFeed(buildCalendar(buildVEvent())),
  };
}

describe('readEventFeedsJob', () => {
  it("stores a feed's events with its category", async () => {
    const {events} = await setUpFeed();

    expect(events).toMatchObject([{title: 'Concert', category: 'Music'}]);
  });

  it('removes an upcoming event that left the feed', async () => {
    const {readFeed} = await setUpFeed();

    expect(await readFeed(buildCalendar())).toEqual([]);
  });

  it('cancels an edited event that left the feed', async () => {
    const {server, readFeed} = await setUpFeed();
    await editStoredItems(server, 'event', {description: 'Bring a blanket.'});

    expect(await readFeed(buildCalendar())).toMatchObject([
      {description: 'Bring a blanket.', isCancelled: true},
    ]);
  });

  it('keeps a past event that left the feed', async () => {
    const {server, readFeed, events} = await setUpFeed();
    server.clock.setNow('2027-06-01T10:00Z');

    expect(await readFeed(buildCalendar())).toEqual(events);
  });

  it.each([
    ['an error status', buildCalendar(), 503],
    ['a truncated calendar', 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\n', 200],
    [
      'an event that cannot be read',
      buildCalendar(buildVEvent('DTSTART:soon')),
      200,
    ],
  ])('deletes nothing after %s', async (_title, body, statusCode) => {
    const {readFeed, events} = await setUpFeed();

    expect(await readFeed(body, statusCode)).toEqual(events);
  });
});
