import {once} from 'node:events';

import {SMTPServer} from 'smtp-server';
import {afterEach, beforeEach, expect, it, onTestFinished} from 'vitest';

import {startSmtpSink} from '../../../dev/mail/smtpSink';
import {createSmtpMailer} from './mailer';

const mail = {
  to: 'clerk@town.example',
  subject: 'Straßenbeleuchtung',
  text: 'Grüße',
};
let sink;
let mailer;

beforeEach(async () => {
  sink = await startSmtpSink();
  mailer = createSmtpMailer({smtpUrl: sink.url, mailFrom: 'app@town.example'});
});

afterEach(() => sink.close());

it('delivers non-ASCII text over SMTP', async () => {
  await mailer.send(mail);

  expect(await sink.waitForMessage()).toMatchObject({
    recipients: [mail.to],
    subject: mail.subject,
    text: 'Grüße\n',
  });
});

it('keeps a line break in the subject from starting a header', async () => {
  await mailer.send({...mail, subject: 'Lamp\r\nSubject: Other'});

  expect((await sink.waitForMessage()).subject).toBe('Lamp Subject: Other');
});

it('rejects when the SMTP server is down', async () => {
  await sink.close();

  await expect(mailer.send(mail)).rejects.toThrow('ECONNREFUSED');
});

it("omits the recipient's address from a refusal", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      callback(new Error(`<${address}> is unknown`)),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const refusedMailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mailFrom: 'app@town.example',
  });

  await expect(refusedMailer.send(mail)).rejects.toThrow(
    '550 [address] is unknown',
  );
});
