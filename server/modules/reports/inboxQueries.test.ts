import {beforeEach, expect, it} from 'vitest';

import {createReport} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

let staff;

beforeEach(async () => {
  const server = await createTestServer();
  const device = createDeviceClient(server);
  staff = await signInAsStaff(server);
  await createReport(device, {description: 'Müll neben der Bücherei'});
  const report = await createReport(device, {contactEmail: 'anna@example.org'});
  await createReport(device, {description: 'Same as 2027-0001, but worse'});
  await staff.patch(`/reports/${report.id}`, {status: 'resolved'});
});

const getInbox = async query =>
  (await staff.get(`/staff/reports?${query}`)).json();
const getReferenceNumbers = page =>
  page.items.map(report => report.referenceNumber);

it('pages reports newest first', async () => {
  const firstPage = await getInbox('limit=2');
  const secondPage = await getInbox(`limit=2&cursor=${firstPage.nextCursor}`);

  expect([firstPage, secondPage].map(getReferenceNumbers)).toEqual([
    ['2027-0003', '2027-0002'],
    ['2027-0001'],
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

it.each([
  ['status=resolved', ['2027-0002']],
  ['status=open', ['2027-0003', '2027-0001']],
  ['search=2027-0001', ['2027-0001']],
  ['search=0002', ['2027-0002']],
  ['search=BUECHEREI+mull', ['2027-0001']],
  ['search=anna@example.org', ['2027-0002']],
])('filters by %s', async (query, expectedNumbers) => {
  expect(getReferenceNumbers(await getInbox(query))).toEqual(expectedNumbers);
});

it('counts every status whatever the status filter', async () => {
  expect((await getInbox('status=rejected')).counts).toEqual({
    submitted: 2,
    received: 0,
    in_progress: 0,
    resolved: 1,
    rejected: 0,
  });
});

it('counts only the reports that match the search', async () => {
  expect((await getInbox('search=anna')).counts).toMatchObject({
    submitted: 0,
    resolved: 1,
  });
});

it('keeps the counts exact under concurrent opposite status changes', async () => {
  const {items} = await getInbox('');
  const statuses = [
    'received',
    'resolved',
    'in_progress',
    'resolved',
    'received',
  ];

  const responses = await Promise.all(
    statuses.flatMap(status =>
      items.map(({id}) => staff.patch(`/reports/${id}`, {status})),
    ),
  );

  expect(responses.filter(response => response.statusCode !== 200)).toEqual([]);
  // Every reference number matches this search, which counts the reports themselves.
  expect((await getInbox('')).counts).toEqual(
    (await getInbox('search=2027')).counts,
  );
});

it('lists the positions of the matching reports for the map', async () => {
  const response = await staff.get('/staff/reports/map?status=resolved');

  expect(response.json()).toMatchObject({
    items: [{referenceNumber: '2027-0002', lat: 48.4, lon: 9.2}],
    isTruncated: false,
  });
});
