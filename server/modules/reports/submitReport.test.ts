import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';
import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {beforeEach, describe, expect, it} from 'vitest';

import {createReport, postReport} from '../../testing/reportRequests';
import {createDeviceClient} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {countAttempt} from '../auth/throttle';
import {SUBMISSION_THROTTLE} from './reporterRoutes';
import {reports} from './schema';

let server;
let device;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
});

async function postAtOnce(requestCount, overrides = {}) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, () => postReport(device, overrides)),
  );
  return responses.map(response => response.statusCode).sort();
}

it('stores a report as submitted and lists it for its device', async () => {
  const report = await createReport(device, {contactName: 'Anna'});

  expect(report).toMatchObject({
    status: 'submitted',
    contactName: 'Anna',
    history: [{type: 'status', status: 'submitted'}],
  });
  expect((await device.get(`/reports?deviceId=${device.id}`)).json()).toEqual({
    items: [report],
    nextCursor: null,
  });
});

it('numbers reports consecutively within a town year', async () => {
  server.clock.setNow('2027-12-31T23:30+01:00');
  const decemberReports = [
    await createReport(device),
    await createReport(device),
  ];
  server.clock.setNow('2028-01-01T00:30+01:00');
  const januaryReport = await createReport(device);

  expect(
    [...decemberReports, januaryReport].map(report => report.referenceNumber),
  ).toEqual(['2027-0001', '2027-0002', '2028-0001']);
});

describe('location rule', () => {
  const postOutsideBox = northM =>
    postReport(
      device,
      offsetCoordinates(
        {...TOWN_CENTER, lat: server.context.municipality.boundingBox.north},
        {northM},
      ),
    );

  it('accepts 1.9 km outside the bounding box', async () => {
    expect((await postOutsideBox(1900)).statusCode).toBe(201);
  });

  it('rejects 2.1 km outside the bounding box', async () => {
    expect((await postOutsideBox(2100)).json().fieldErrors).toEqual({
      lat: {code: 'outside_municipality'},
    });
  });
});

describe('daily limit', () => {
  it('answers the sixth report with 429', async () => {
    await postAtOnce(5);

    const response = await postReport(device);

    expect(response.statusCode).toBe(429);
    expect(response.json()).toEqual({
      code: 'daily_limit_reached',
      message: 'Daily limit reached',
    });
  });

  it('stores exactly 5 of 20 simultaneous reports', async () => {
    expect(await postAtOnce(20)).toEqual([
      ...Array(5).fill(201),
      ...Array(15).fill(429),
    ]);
    expect(await server.context.database.$count(reports)).toBe(5);
  });

  it('counts one localId that is sent 10 times at once as one report', async () => {
    expect(await postAtOnce(10, {localId: buildUuid()})).toEqual([
      ...Array(9).fill(200),
      201,
    ]);
    expect(await postAtOnce(5)).toEqual([201, 201, 201, 201, 429]);
  });

  it('returns the stored report for a repeated localId after the limit is reached', async () => {
    const report = await createReport(device);
    await postAtOnce(4);

    expect(
      (await postReport(device, {localId: report.localId})).json(),
    ).toEqual(report);
  });

  it('resets at midnight in the town', async () => {
    server.clock.setNow('2027-05-12T23:59+02:00');
    await postAtOnce(5);
    server.clock.setNow('2027-05-13T00:00+02:00');

    expect((await postReport(device)).statusCode).toBe(201);
  });

  it('applies to a known deviceId with a new secret', async () => {
    await postAtOnce(5);

    expect(
      (await postReport(createDeviceClient(server), {deviceId: device.id}))
        .statusCode,
    ).toBe(429);
  });

  it('still applies after the device has deleted its data', async () => {
    await postAtOnce(5);
    await device.delete('/devices/me');

    expect((await postReport(device)).statusCode).toBe(429);
  });

  it('does not apply to another device at the same address', async () => {
    await postAtOnce(5);

    expect((await postReport(createDeviceClient(server))).statusCode).toBe(201);
  });
});

it('throttles an address that exceeds the hourly limit', async () => {
  await Promise.all(
    Array.from({length: SUBMISSION_THROTTLE.maxAttemptCount}, () =>
      countAttempt(server.context, SUBMISSION_THROTTLE, '127.0.0.1'),
    ),
  );

  expect((await postReport(device)).json().code).toBe('too_many_requests');
});
