import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {SIGN_IN_CODE_LENGTH} from '@townbell/domain/auth/session';
import {simpleParser} from 'mailparser';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';

const HOST = '127.0.0.1';
const WAIT_TIMEOUT_MS = 20_000;
/** A sign-in mail has its code on a line of its own. */
const SIGN_IN_CODE_LINE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

export interface ReceivedMail {
  /** The envelope's addresses, which include any Bcc. */
  recipients: string[];
  subject: string;
  text: string;
  attachments: {filename?: string; contentType: string; content: Buffer}[];
  signInCode: string | null;
  receivedAt: string;
}

export interface SmtpSink {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** Oldest first. */
  messages: ReceivedMail[];
  /** Resolves to the first matching message, received earlier or later, that no previous call returned. */
  waitForMessage(
    isMatch?: (mail: ReceivedMail) => boolean,
  ): Promise<ReceivedMail>;
  getLastSignInCode(recipient: string): string | null;
  close(): Promise<void>;
}

async function parseMail(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<ReceivedMail> {
  const {subject = '', text = '', attachments} = await simpleParser(stream);
  return {
    recipients: session.envelope.rcptTo.map(({address}) => address),
    subject,
    text,
    attachments,
    signInCode: SIGN_IN_CODE_LINE.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on the loopback interface that keeps every message. Port 0 selects a free port. */
export async function startSmtpSink({
  port = 0,
  onMessage,
}: {
  port?: number;
  onMessage?: (mail: ReceivedMail) => void;
} = {}): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
  const returnedMessages = new Set<ReceivedMail>();
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMail(stream, session).then(mail => {
        messages.push(mail);
        onMessage?.(mail);
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // The handler stays attached, so that a client which drops its connection does not end the process.
  await new Promise<void>((resolve, reject) => {
    smtpServer.on('error', reject).listen(port, HOST, resolve);
  });
  const boundPort = (smtpServer.server.address() as AddressInfo).port;

  return {
    url: `smtp://${HOST}:${boundPort}`,
    port: boundPort,
    messages,
    async waitForMessage(isMatch = () => true) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      for (;;) {
        const match = messages.find(
          mail => !returnedMessages.has(mail) && isMatch(mail),
        );
        if (match) {
          returnedMessages.add(match);
          return match;
        }
        await once(events, 'message', {signal});
      }
    },
    getLastSignInCode: recipient =>
      messages.findLast(
        mail => mail.signInCode !== null && mail.recipients.includes(recipient),
      )?.signInCode ?? null,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
