import {createSmtpMailer} from '../server/modules/mail/mailer';
import {
  type RunningServer,
  type StartOptions,
  startServer,
} from '../server/startServer';
import {type ReceivedMail, type SmtpSink, startSmtpSink} from './mail/smtpSink';

const SESSION_SECRET = 'development-session-secret-that-protects-nothing';

export interface TownServer extends RunningServer {
  mailbox: SmtpSink;
}

type TownServerOptions = Pick<
  StartOptions,
  'databaseUrl' | 'municipality' | 'clock' | 'host' | 'port' | 'logLevel'
> & {
  onMail?: (mail: ReceivedMail) => void;
};

/** Starts the real server with an SMTP sink of its own. */
export async function startTownServer({
  onMail,
  ...options
}: TownServerOptions): Promise<TownServer> {
  const mailbox = await startSmtpSink({onMessage: onMail});
  try {
    const server = await startServer({
      ...options,
      mailer: createSmtpMailer({
        smtpUrl: mailbox.url,
        mailFrom: 'app@townbell.example',
      }),
      sessionSecret: SESSION_SECRET,
      trustProxy: false,
    });
    return {
      ...server,
      mailbox,
      stop: () => server.stop().finally(() => mailbox.close()),
    };
  } catch (error) {
    await mailbox.close();
    throw error;
  }
}
