import {buildOutgoingPush} from '@townbell/domain/testing/pushBuilders';
import {sql} from 'drizzle-orm';
import {beforeEach, expect, it, vi} from 'vitest';

import {pollMessages, registerForPush} from '../../testing/reportRequests';
import {createDeviceClient} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

/** Longer than the test timeout, so that a poll which is not woken fails its test. */
const waitSeconds = 60;
const WAIT_OPTIONS = {timeout: 20_000};
const isListener = sql`datname = current_database() and query like 'listen %' and state = 'idle'`;
let server;
let pushToken;

beforeEach(async () => {
  server = await createTestServer();
  pushToken = await registerForPush(createDeviceClient(server));
  await vi.waitUntil(
    async () =>
      (
        await server.context.database.execute(
          sql`select from pg_stat_activity where ${isListener}`,
        )
      ).rowCount === 1,
    WAIT_OPTIONS,
  );
});

/** Resolves when the poll has found no message and holds no connection. */
async function startWaitingPoll(
  sendPoll = () => pollMessages(server, pushToken, {waitSeconds}),
) {
  const pool = server.context.database.$client;
  const firstRead = new Promise(resolve => pool.once('release', resolve));
  const response = sendPoll();
  await firstRead;
  return {response};
}

it.each([
  ['a broadcast', gateway => gateway.sendToTopic('news', buildOutgoingPush())],
  ['a direct message', gateway => gateway.send(pushToken, buildOutgoingPush())],
])(
  'wakes a poll on one instance with %s from another',
  async (_title, sendMessage) => {
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
    });
    const {response} = await startWaitingPoll();

    await sendMessage(otherServer.context.pushGateway);

    expect(await response).toHaveLength(1);
  },
);

it('wakes a poll for a message that was stored while the listener was disconnected', async () => {
  const {response} = await startWaitingPoll();
  await server.context.database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where ${isListener}`,
  );
  await vi.waitUntil(
    () =>
      server.logLines.some(line => line.includes('Push listener disconnected')),
    WAIT_OPTIONS,
  );

  await server.context.pushGateway.sendToTopic('news', buildOutgoingPush());

  expect(await response).toHaveLength(1);
});

it('answers more waiting polls than the pool has connections', async () => {
  const sendPolls = () =>
    Promise.all(
      Array.from({length: 200}, () =>
        pollMessages(server, pushToken, {waitSeconds}),
      ),
    );
  const {response} = await startWaitingPoll(sendPolls);

  await server.context.pushGateway.sendToTopic('news', buildOutgoingPush());

  expect((await response).flat()).toHaveLength(200);
});

it('answers with no messages when the wait ends', async () => {
  expect(await pollMessages(server, pushToken, {waitSeconds: 0.01})).toEqual(
    [],
  );
});

it('answers a waiting poll when the server shuts down', async () => {
  const url = await server.api.listen({host: '127.0.0.1', port: 0});
  const {response} = await startWaitingPoll(() =>
    fetch(`${url}/push/messages?waitSeconds=${waitSeconds}`, {
      headers: {authorization: `Bearer ${pushToken}`},
    }),
  );

  await server.api.close();

  expect(await (await response).json()).toEqual({items: []});
});
