import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {createReport} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {eraseClosedReportsJob} from './erasure';
import {reportPhotos, reports} from './schema';

const contact = {contactName: 'Anna Berg', contactEmail: 'anna@example.org'};
let server;
let device;
let staff;
let report;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
  staff = await signInAsStaff(server);
  report = await createReport(device, contact, [await buildJpeg()]);
});

async function getErasedIds() {
  const rows = await server.context.database
    .select()
    .from(reports)
    .orderBy(reports.referenceNumber);
  return rows.filter(row => row.erasedAt !== null).map(row => row.id);
}

it.each([
  [
    'staff erase a report',
    () => staff.delete(`/reports/${report.id}/personal-data`),
  ],
  ['a device deletes its data', () => device.delete('/devices/me')],
])(
  'keeps no contact details, device id or photo after %s',
  async (_title, erase) => {
    await erase();

    const {database} = server.context;
    expect(JSON.stringify(await database.select().from(reports))).not.toMatch(
      new RegExp(`anna|${device.id}`, 'i'),
    );
    expect(await database.$count(reportPhotos)).toBe(0);
  },
);

it('keeps the report and records the erasure in its history', async () => {
  const response = await staff.delete(`/reports/${report.id}/personal-data`);

  expect(response.json()).toMatchObject({
    description: report.description,
    photoUrls: [],
    history: [{type: 'status'}, {type: 'erasure', authorName: 'Clerk'}],
  });
});

it("keeps another device's reports when a device deletes its data", async () => {
  await createReport(createDeviceClient(server), contact);

  await device.delete('/devices/me');

  expect(await getErasedIds()).toEqual([report.id]);
});

it('erases the reports of the same device or address with the scope reporter', async () => {
  const sameDeviceReport = await createReport(device);
  const sameAddressReport = await createReport(
    createDeviceClient(server),
    contact,
  );
  await createReport(createDeviceClient(server));

  await staff.delete(`/reports/${report.id}/personal-data?scope=reporter`);

  expect(await getErasedIds()).toEqual([
    report.id,
    sameDeviceReport.id,
    sameAddressReport.id,
  ]);
});

describe('retention job', () => {
  it.each([
    [['resolved'], 366, 1],
    [['rejected'], 366, 1],
    [['resolved'], 364, 0],
    [['in_progress'], 366, 0],
    [['resolved', 'in_progress'], 366, 0],
  ])(
    'after the statuses %j and %i days erases %i',
    async (statuses, dayCount, expectedCount) => {
      for (const status of statuses)
        await staff.patch(`/reports/${report.id}`, {status});
      server.clock.advanceBy(dayCount * MS_PER_DAY);

      await eraseClosedReportsJob.run(server.context);

      expect(await getErasedIds()).toHaveLength(expectedCount);
    },
  );
});
