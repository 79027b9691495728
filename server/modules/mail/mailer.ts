import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import {createTransport} from 'nodemailer';

/** nodemailer's defaults of up to 10 minutes would hold up the queued mail behind a stalled connection. */
const SMTP_TIMEOUT_MS = 30 * MS_PER_SECOND;

interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

/** Mail is plain text only, so that a user's text is never read as markup. */
export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

/** An SMTP server's refusal often quotes the recipient, whose address must not reach the log. */
function throwWithoutAddresses(error: Error): never {
  throw new Error(error.message.replace(/\S+@\S+/g, '[address]'));
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: {
  smtpUrl: string;
  mailFrom: string;
}): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    // RFC 3834: the header suppresses out-of-office replies.
    {from: mailFrom, headers: {'Auto-Submitted': 'auto-generated'}},
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch(throwWithoutAddresses);
    },
  };
}
