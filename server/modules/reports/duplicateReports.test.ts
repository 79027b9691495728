import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {
  createReport,
  pollMessages,
  registerForPush,
} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

const position = {lat: 48.400071, lon: 9.200063};
let server;
let reporter;
let neighbour;
let staff;
let report;
let publicReport;

beforeEach(async () => {
  server = await createTestServer();
  [reporter, neighbour] = [
    createDeviceClient(server),
    createDeviceClient(server),
  ];
  staff = await signInAsStaff(server);
  report = await createReport(reporter, {...position, contactName: 'Anna'}, [
    await buildJpeg(),
  ]);
  publicReport = {
    id: report.id,
    category: 'street_lighting',
    status: 'submitted',
    lat: 48.4,
    lon: 9.2,
    createdAt: '2027-05-11T22:00:00.000Z',
  };
});

const subscribe = (client = neighbour) =>
  client.post(`/reports/${report.id}/subscription`);
const patchReport = change => staff.patch(`/reports/${report.id}`, change);

describe('nearby reports', () => {
  async function findNearby(offset = {}, category = 'street_lighting') {
    const {lat, lon} = offsetCoordinates(position, offset);
    return (
      await neighbour.get(
        `/reports/nearby?category=${category}&lat=${lat}&lon=${lon}`,
      )
    ).json().items;
  }

  it('returns only the category, status, approximate position and date', async () => {
    expect(await findNearby()).toEqual([publicReport]);
  });

  it.each([
    [{northM: 74}, 1],
    [{northM: 76}, 0],
    [{eastM: 74}, 1],
    [{eastM: 76}, 0],
  ])('at the offset %o finds %i', async (offset, expectedCount) => {
    expect(await findNearby(offset)).toHaveLength(expectedCount);
  });

  it('omits other categories', async () => {
    expect(await findNearby({}, 'waste')).toEqual([]);
  });

  it('omits closed reports', async () => {
    await patchReport({status: 'resolved'});

    expect(await findNearby()).toEqual([]);
  });
});

describe('subscription', () => {
  it('answers with the public fields only', async () => {
    expect((await subscribe()).json()).toEqual(publicReport);
  });

  it('lists the report with its status and the public fields only', async () => {
    await subscribe();
    await patchReport({status: 'resolved', staffReply: 'Fixed.'});

    expect((await neighbour.get('/reports')).json().items).toEqual([
      {...publicReport, status: 'resolved', relation: 'subscriber'},
    ]);
  });

  it('grants no access to the photos', async () => {
    await subscribe();

    expect((await neighbour.get(report.photoUrls[0])).statusCode).toBe(404);
  });

  it('counts each affected device once', async () => {
    await Promise.all([neighbour, neighbour, reporter].map(subscribe));

    expect(
      (await staff.get('/staff/reports')).json().items[0].affectedCount,
    ).toBe(2);
  });

  it('pushes a status change, but no reply', async () => {
    const pushToken = await registerForPush(neighbour);
    await subscribe();

    await patchReport({staffReply: 'Dear Anna, we are on it.'});
    await patchReport({
      status: 'resolved',
      staffReply: 'Dear Anna, it is fixed.',
    });
    await server.drainJobs();

    expect(await pollMessages(server, pushToken)).toMatchObject([
      {
        title: 'Update on a report you follow',
        body: 'Open the app to see its new status.',
        payload: {targetId: report.id},
      },
    ]);
  });

  it('is refused for a closed report', async () => {
    await patchReport({status: 'rejected'});

    expect((await subscribe()).statusCode).toBe(404);
  });

  it('can be ended', async () => {
    await subscribe();

    await neighbour.delete(`/reports/${report.id}/subscription`);

    expect((await neighbour.get('/reports')).json().items).toEqual([]);
  });

  it('is paged together with own reports', async () => {
    const olderReport = await createReport(neighbour);
    server.clock.advanceBy(1000);
    await subscribe();
    server.clock.advanceBy(1000);
    const newerReport = await createReport(neighbour);

    const firstPage = (await neighbour.get('/reports?limit=2')).json();
    const secondPage = (
      await neighbour.get(`/reports?limit=2&cursor=${firstPage.nextCursor}`)
    ).json();

    expect([...firstPage.items, ...secondPage.items].map(({id}) => id)).toEqual(
      [newerReport.id, report.id, olderReport.id],
    );
  });
});
