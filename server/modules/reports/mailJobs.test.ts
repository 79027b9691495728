import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {beforeEach, expect, it, vi} from 'vitest';

import {buildJpeg} from '../../testing/fakes';
import {createReport} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

const contact = {contactName: 'Anna Berg', contactEmail: 'anna@example.org'};
const recipientEmail = 'works-yard@town.example';
let server;
let device;
let staff;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
  staff = await signInAsStaff(server);
});

async function getMailsTo(address) {
  await server.drainJobs();
  return server.sentMails.filter(mail => mail.to === address);
}

it('notifies the configured address of a new report, without the contact details', async () => {
  const report = await createReport(device, contact);

  const [mail] = await getMailsTo('reports@town.example');

  expect(mail.subject).toBe('New report 2027-0001: Street lighting');
  expect(mail.text).toContain(report.description);
  expect(mail.text).not.toMatch(/anna/i);
});

it('retries a mail that the SMTP server did not accept', async () => {
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(
    new Error('SMTP server is down'),
  );

  await createReport(device);

  expect(await getMailsTo('reports@town.example')).toHaveLength(1);
});

it("mails a reply in the reporter's language", async () => {
  const report = await createReport(device, {...contact, locale: 'de'});

  await staff.patch(`/reports/${report.id}`, {
    staffReply: 'Die Lampe brennt wieder.',
  });

  expect(await getMailsTo(contact.contactEmail)).toMatchObject([
    {
      subject: 'Antwort auf Ihre Meldung 2027-0001',
      text: expect.stringContaining('Die Lampe brennt wieder.'),
    },
  ]);
});

it("writes the report's time in the reporter's language and the town's time zone", async () => {
  const report = await createReport(device, {...contact, locale: 'de'});

  await staff.patch(`/reports/${report.id}`, {staffReply: 'Danke.'});

  const [mail] = await getMailsTo(contact.contactEmail);
  expect(mail.text).toContain('Gemeldet: 12. Mai 2027 um 12:00');
});

it('mails nothing to the reporter for a status change alone', async () => {
  const report = await createReport(device, contact);

  await staff.patch(`/reports/${report.id}`, {status: 'received'});

  expect(await getMailsTo(contact.contactEmail)).toEqual([]);
});

it('drops a queued reply when the address is erased first', async () => {
  const report = await createReport(device, contact);
  await staff.patch(`/reports/${report.id}`, {staffReply: 'Fixed.'});

  await device.delete('/devices/me');

  expect(await getMailsTo(contact.contactEmail)).toEqual([]);
});

it('forwards a report with its photos', async () => {
  const report = await createReport(device, {}, [
    await buildJpeg(),
    await buildJpeg(),
  ]);

  await staff.post(`/reports/${report.id}/forward`, {
    recipientEmail,
    text: 'Please check today.',
  });

  expect(await getMailsTo(recipientEmail)).toMatchObject([
    {
      text: expect.stringContaining('Please check today.'),
      attachments: [
        {filename: '2027-0001-1.jpg'},
        {filename: '2027-0001-2.jpg'},
      ],
    },
  ]);
});

it.each([undefined, true])(
  'forwards the contact details only on request (includesContact: %s)',
  async includesContact => {
    const report = await createReport(device, contact);

    await staff.post(`/reports/${report.id}/forward`, {
      recipientEmail,
      includesContact,
    });

    const [mail] = await getMailsTo(recipientEmail);
    expect(mail.text.includes(contact.contactEmail)).toBe(
      includesContact === true,
    );
  },
);

it('sends one mail for a retried forward', async () => {
  const report = await createReport(device);
  const forwarding = {recipientEmail, idempotencyKey: buildUuid()};

  await staff.post(`/reports/${report.id}/forward`, forwarding);
  await staff.post(`/reports/${report.id}/forward`, forwarding);

  expect(await getMailsTo(recipientEmail)).toHaveLength(1);
});
