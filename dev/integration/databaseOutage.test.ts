import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {sql} from 'drizzle-orm';
import {expect, it, vi} from 'vitest';

import {endExpiredOffersJob} from '../../server/modules/offers/endOffers';
import {
  createReport,
  pollMessages,
  registerForPush,
} from '../../server/testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../server/testing/signIn';
import {downloadItems} from '../../server/testing/SyncReplica';
import {createTestDatabase} from '../../server/testing/testDatabase';
import {createTestServer} from '../../server/testing/testServer';
import {startDatabaseProxy} from './testing/databaseProxy';
import {Phone} from './testing/phone';
import {createObserver, startServerProcess} from './testing/serverProcess';
import {
  connectToQueue,
  listenOnLoopback,
  selectStoredReports,
  WAIT_OPTIONS,
} from './testing/serverState';

async function createProxiedServer() {
  const proxy = await startDatabaseProxy((await createTestDatabase()).url);
  return {proxy, server: await createTestServer({databaseUrl: proxy.url})};
}

/** Runs `attempt` with a cut at its first response, its second and so on, and `retry` after each restoration. */
async function cutAtEachResponse(proxy, attempt, retry) {
  for (let responseCount = 0; ; responseCount += 1) {
    proxy.cutAfter(responseCount);
    await attempt();
    const wasCut = proxy.restore();
    await retry();
    if (!wasCut) return;
  }
}

it('stores a report once, whichever statement of its upload is cut', async () => {
  const {proxy, server} = await createProxiedServer();
  const phone = new Phone(await listenOnLoopback(server));
  const localIds = [];

  await cutAtEachResponse(
    proxy,
    () => {
      server.clock.advanceBy(MS_PER_DAY);
      localIds.push(phone.queueReport({photoCount: 1}));
      return phone.sendReports();
    },
    () => phone.sendReports(),
  );
  await server.drainJobs();

  expect(localIds.length).toBeGreaterThan(10);
  expect(await selectStoredReports(server)).toEqual(
    localIds.map(localId => ({localId, photoCount: 1})),
  );
  expect(server.sentMails).toHaveLength(localIds.length);
});

it('publishes and pushes a news item once, whichever statement of its request is cut', async () => {
  const {proxy, server} = await createProxiedServer();
  const staff = await signInAsStaff(server);
  const pushToken = await registerForPush(createDeviceClient(server));
  const ids = [];
  const statusCodes = new Set();
  async function publishLatestItem() {
    const news = {
      id: ids.at(-1),
      title: 'Flood',
      body: 'Avoid the river.',
      push: {topic: 'news'},
    };
    statusCodes.add((await staff.post('/news', news)).statusCode);
  }

  await cutAtEachResponse(
    proxy,
    () => {
      ids.push(buildUuid());
      return publishLatestItem();
    },
    publishLatestItem,
  );
  await server.drainJobs();

  expect(statusCodes).toEqual(new Set([200, 201, 503]));
  expect((await downloadItems(server, 'news')).map(item => item.id)).toEqual(
    ids,
  );
  expect(
    (await pollMessages(server, pushToken)).map(
      message => message.payload.targetId,
    ),
  ).toEqual(ids);
});

it('runs jobs and wakes polls again after an outage', async () => {
  const {proxy, server} = await createProxiedServer();
  const staff = await signInAsStaff(server);
  const device = createDeviceClient(server);
  const pushToken = await registerForPush(device);
  const report = await createReport(device);
  await server.context.jobQueue.start(server.context);
  proxy.cut();
  await vi.waitUntil(
    () =>
      server.logLines.some(line => line.includes('Push listener disconnected')),
    WAIT_OPTIONS,
  );
  proxy.restore();

  const messages = pollMessages(server, pushToken, {waitSeconds: 60});
  await staff.patch(`/reports/${report.id}`, {status: 'resolved'});

  expect(await messages).toHaveLength(1);
});

it(
  'keeps the process running when the scheduler loses its connection',
  {timeout: 60_000},
  async () => {
    const observer = await createObserver();
    // A first start stores its schedules only after the scheduler's first check.
    await connectToQueue(observer).schedule(
      endExpiredOffersJob.name,
      endExpiredOffersJob.cron,
    );
    await observer.context.database.execute(sql`
    create function end_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
    create trigger end_scheduler_connection before update on pgboss.job for each row
      when (new.name = '__pgboss__send-it' and new.state = 'completed') execute function end_connection()
  `);
    const serverProcess = await startServerProcess(observer.databaseUrl);

    await serverProcess.waitForLog(/Background query lost its connection/);

    expect((await fetch(`${serverProcess.url}/health`)).status).toBe(200);
  },
);
