import {MS_PER_HOUR, MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {sql} from 'drizzle-orm';
import {describe, expect, it, onTestFinished} from 'vitest';

import {createSmtpMailer} from '../../server/modules/mail/mailer';
import {buildMunicipalityConfig} from '../../server/testing/fakes';
import {createReport} from '../../server/testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../server/testing/signIn';
import {createTestServer} from '../../server/testing/testServer';
import {startTileSource, TOWN_TILE_PATH} from '../../server/testing/tileSource';
import {startSmtpSink} from '../mail/smtpSink';

describe('a stopped SMTP server', () => {
  async function createServerWithSmtp() {
    let sink = await startSmtpSink();
    onTestFinished(() => sink.close());
    const smtpMailer = createSmtpMailer({
      smtpUrl: sink.url,
      mailFrom: 'app@town.example',
    });
    const server = await createTestServer({mailer: {...smtpMailer}});

    /** Drains the queue, and restarts SMTP once the skipped retry delays add up to `outageMs`. Returns the recipients. */
    async function drainDuringOutage(outageMs) {
      await sink.close();
      let remainingMs = outageMs;
      server.context.mailer.send = async mail => {
        const {rows} = await server.context.database.execute(
          sql`select 1000 * extract(epoch from start_after - now())::float as delay_ms from pgboss.job where state = 'active'`,
        );
        remainingMs -= rows[0].delay_ms;
        if (remainingMs <= 0) sink = await startSmtpSink({port: sink.port});
        await smtpMailer.send(mail);
      };
      sink.messages.length = 0;
      await server.drainJobs();
      return sink.messages.flatMap(mail => mail.recipients);
    }

    const staff = await signInAsStaff(server);
    const device = createDeviceClient(server);
    const report = await createReport(device, {
      contactEmail: 'resident@town.example',
    });
    await server.drainJobs();
    return {server, staff, device, report, drainDuringOutage};
  }

  it.each([
    [
      'a new report',
      'reports@town.example',
      ({device}) => createReport(device),
    ],
    [
      'a reply',
      'resident@town.example',
      ({staff, report}) =>
        staff.patch(`/reports/${report.id}`, {staffReply: 'Repaired.'}),
    ],
    [
      'a forward',
      'works@town.example',
      ({staff, report}) =>
        staff.post(`/reports/${report.id}/forward`, {
          recipientEmail: 'works@town.example',
        }),
    ],
  ])(
    'gets the mail for %s when it restarts after 22 hours',
    async (_title, recipient, performAction) => {
      const setup = await createServerWithSmtp();

      await performAction(setup);

      expect(await setup.drainDuringOutage(22 * MS_PER_HOUR)).toEqual([
        recipient,
      ]);
    },
  );

  it.each([
    [20_000, 1],
    [2 * MS_PER_MINUTE, 0],
  ])(
    'that restarts after %i ms gets %i sign-in codes',
    async (outageMs, expectedCount) => {
      const {server, staff, drainDuringOutage} = await createServerWithSmtp();

      await server.anonymous.post('/auth/staff/request', {
        email: `${staff.id}@town.example`,
      });

      expect(await drainDuringOutage(outageMs)).toHaveLength(expectedCount);
    },
  );
});

describe('a stopped tile source', () => {
  async function createServerWithStoppedSource() {
    const source = await startTileSource();
    const server = await createTestServer({
      municipality: buildMunicipalityConfig({tileSources: source.tileSources}),
    });
    await source.stop();
    const getTileStatus = async () =>
      (await server.anonymous.get(TOWN_TILE_PATH)).statusCode;
    return {source, server, getTileStatus};
  }

  it('is used again as soon as it restarts', async () => {
    const {source, getTileStatus} = await createServerWithStoppedSource();
    expect(await getTileStatus()).toBe(503);

    await source.restart();

    expect(await getTileStatus()).toBe(200);
  });

  it('is logged once a minute, with the count of failures', async () => {
    const {server, getTileStatus} = await createServerWithStoppedSource();

    for (let index = 0; index < 5; index += 1) await getTileStatus();
    server.clock.advanceBy(MS_PER_MINUTE);
    await getTileStatus();

    const entries = server.logLines
      .map(line => JSON.parse(line))
      .filter(entry => entry.err);
    expect(entries).toMatchObject([{failureCount: 1}, {failureCount: 5}]);
  });
});
