import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  createReport,
  pollMessages,
  registerForPush,
} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

let server;
let device;
let staff;
let report;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
  staff = await signInAsStaff(server);
  report = await createReport(device);
});

const patchReport = change => staff.patch(`/reports/${report.id}`, change);
const getOwnReport = async () => (await device.get('/reports')).json().items[0];

it('shows the new status and the reply to the reporter', async () => {
  await patchReport({status: 'resolved', staffReply: 'The lamp works again.'});

  expect(await getOwnReport()).toMatchObject({
    status: 'resolved',
    staffReply: 'The lamp works again.',
    history: [
      {status: 'submitted'},
      {status: 'resolved'},
      {type: 'reply', text: 'The lamp works again.'},
    ],
  });
});

it('keeps the reply when only the status changes', async () => {
  await patchReport({staffReply: 'We are on it.'});

  expect((await patchReport({status: 'in_progress'})).json().staffReply).toBe(
    'We are on it.',
  );
});

it('names the author to staff but not to the reporter', async () => {
  const response = await patchReport({status: 'received'});

  expect(response.json().history[1].authorName).toBe('Clerk');
  expect(JSON.stringify(await getOwnReport())).not.toContain('Clerk');
});

it('rejects a status that staff cannot set', async () => {
  expect((await patchReport({status: 'submitted'})).statusCode).toBe(400);
});

it("shows an internal note to staff and does not change the reporter's response", async () => {
  server.clock.advanceBy(1000);

  const response = await staff.post(`/reports/${report.id}/notes`, {
    text: 'Third time this month.',
  });

  expect(response.json().history[1]).toMatchObject({
    type: 'note',
    text: 'Third time this month.',
  });
  expect(await getOwnReport()).toEqual(report);
});

describe('notes with one idempotencyKey', () => {
  async function postNotes(texts) {
    const idempotencyKey = buildUuid();
    for (const text of texts)
      await staff.post(`/reports/${report.id}/notes`, {idempotencyKey, text});
    const {history} = (await staff.get(`/staff/reports/${report.id}`)).json();
    return history.filter(({type}) => type === 'note').map(({text}) => text);
  }

  it('are stored once if they are equal', async () => {
    expect(await postNotes(['Ordered.', 'Ordered.'])).toEqual(['Ordered.']);
  });

  it('are both stored if the text was edited', async () => {
    expect(await postNotes(['Ordered.', 'Ordered two.'])).toEqual([
      'Ordered.',
      'Ordered two.',
    ]);
  });
});

describe('push messages', () => {
  async function getPushesAfter(changes, registration = {}) {
    const pushToken = await registerForPush(device, registration);
    await Promise.all(changes.map(patchReport));
    await server.drainJobs();
    return pollMessages(server, pushToken);
  }

  it("sends neutral text in the device's language", async () => {
    const messages = await getPushesAfter(
      [{status: 'resolved', staffReply: 'Fixed.'}],
      {locale: 'de', topics: []},
    );

    expect(messages).toEqual([
      {
        id: expect.any(Number),
        channel: 'reports',
        title: 'Neues zu Ihrer Meldung',
        body: 'Öffnen Sie die App, um die Änderung zu sehen.',
        payload: {type: 'report', targetId: report.id},
      },
    ]);
  });

  it('sends one message for each change', async () => {
    expect(
      await getPushesAfter([{status: 'received'}, {staffReply: 'Thank you.'}]),
    ).toHaveLength(2);
  });

  it('sends one message when the same change arrives five times at once', async () => {
    expect(
      await getPushesAfter(
        Array(5).fill({status: 'resolved', staffReply: 'Fixed.'}),
      ),
    ).toHaveLength(1);
  });

  it('sends nothing for a request that changes nothing', async () => {
    expect(await getPushesAfter([{}, {staffReply: ' '}])).toEqual([]);
  });
});
