import {afterEach, beforeEach, expect, it} from 'vitest';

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
