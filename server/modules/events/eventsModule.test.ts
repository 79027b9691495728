import type {TownEvent} from '@townbell/domain/content/event';
import {buildEvent} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {type AccountClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer, type TestServer} from '../../testing/testServer';

/** Three Saturdays, 19:00 to 21:00. Daylight saving time ends before the last. */
const WEEKLY_CONCERT = {
  ...buildEvent({
    startsAt: '2027-10-23T19:00:00+02:00',
    endsAt: '2027-10-23T21:00:00+02:00',
  }),
  repetition: {frequency: 'weekly', untilDate: '2027-11-06'},
};

let server: TestServer;
let staff: AccountClient;
let secondPath: string;

async function listEvents(query = ''): Promise<TownEvent[]> {
  return (await staff.get(`/events${query}`)).json().items;
}

async function listValues(field: keyof TownEvent) {
  return (await listEvents()).map(event => event[field]);
}

beforeEach(async () => {
  server = await createTestServer();
  staff = await signInAsStaff(server);
  await staff.post('/events', WEEKLY_CONCERT);
  secondPath = `/events/${(await listEvents())[1]!.id}`;
});

describe('a series', () => {
  it('keeps its wall-clock time across a daylight-saving transition', async () => {
    expect(await listValues('startsAt')).toEqual([
      '2027-10-23T17:00:00.000Z',
      '2027-10-30T17:00:00.000Z',
      '2027-11-06T18:00:00.000Z',
    ]);
  });

  it('is not created again by a retry', async () => {
    await staff.post('/events', WEEKLY_CONCERT);

    expect(await listEvents()).toHaveLength(3);
  });

  it('changes in one occurrence by default', async () => {
    await staff.patch(secondPath, {isCancelled: true});

    expect(await listValues('isCancelled')).toEqual([false, true, false]);
  });

  it('moves the following occurrences to the same wall-clock time', async () => {
    await staff.patch(`${secondPath}?scope=following`, {
      startsAt: '2027-10-31T10:00:00+01:00',
      endsAt: '2027-10-31T11:00:00+01:00',
    });

    expect(await listValues('startsAt')).toEqual([
      '2027-10-23T17:00:00.000Z',
      '2027-10-31T09:00:00.000Z',
      '2027-11-07T09:00:00.000Z',
    ]);
  });

  it('keeps a cancellation when the following occurrences are renamed', async () => {
    await staff.patch(secondPath, {isCancelled: true});

    await staff.patch(`/events/${WEEKLY_CONCERT.id}?scope=following`, {
      title: 'Jazz',
      isCancelled: false,
    });

    expect((await listEvents())[1]).toMatchObject({
      title: 'Jazz',
      isCancelled: true,
    });
  });

  it.each([
    ['this', 2],
    ['following', 1],
  ])(
    'after a deletion with scope %s has %i left',
    async (scope, expectedCount) => {
      await staff.delete(`${secondPath}?scope=${scope}`);

      expect(await listEvents()).toHaveLength(expectedCount);
    },
  );
});

describe('GET /events', () => {
  it('lists past events latest first', async () => {
    const [firstEvent, secondEvent] = await listEvents();

    server.clock.setNow('2027-11-01T00:00:00Z');
    staff = await signInAsStaff(server);

    expect(await listEvents('?period=past')).toEqual([secondEvent, firstEvent]);
  });
});
