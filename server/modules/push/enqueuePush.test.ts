import {randomUUID} from 'node:crypto';

import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it, vi} from 'vitest';

import {runTransaction} from '../../database/database';
import {pollMessages, registerForPush} from '../../testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';

const news = {
  title: 'Flood',
  body: 'Avoid the river.',
  push: {topic: 'warnings'},
};
let server;
let editor;
let pushToken;

beforeEach(async () => {
  server = await createTestServer();
  editor = await signInAsStaff(server, 'editor');
  pushToken = await registerForPush(createDeviceClient(server), {
    topics: ['news', 'warnings'],
  });
});

async function getMessages(token = pushToken, instance = server) {
  await instance.drainJobs();
  return pollMessages(instance, token);
}

it('sends one message to each subscribed device and none to the others', async () => {
  const otherTokens = [
    await registerForPush(createDeviceClient(server), {topics: ['warnings']}),
    await registerForPush(createDeviceClient(server), {
      topics: ['news', 'events'],
    }),
  ];

  const {id} = (await editor.post('/news', news)).json();

  const message = {
    id: expect.any(Number),
    channel: 'warnings',
    title: news.title,
    body: news.body,
    payload: {type: 'news', targetId: id},
  };
  expect(await getMessages()).toEqual([message]);
  expect(
    await Promise.all(otherTokens.map(token => getMessages(token))),
  ).toEqual([[message], []]);
});

it('sends nothing for news without the push field', async () => {
  await editor.post('/news', {...news, push: undefined});

  expect(await getMessages()).toEqual([]);
});

it('sends nothing more when the item is edited', async () => {
  const {id} = (await editor.post('/news', news)).json();

  await editor.patch(`/news/${id}`, {...news, title: 'Flood is receding'});

  expect(await getMessages()).toHaveLength(1);
});

it('sends once for a retried publish request', async () => {
  const request = {...news, id: randomUUID()};

  await Promise.all([
    editor.post('/news', request),
    editor.post('/news', request),
  ]);

  expect(await getMessages()).toHaveLength(1);
});

it('sends when only the retry of a publish request has the push field', async () => {
  const request = {...news, id: randomUUID()};
  await editor.post('/news', {...request, push: undefined});

  await editor.post('/news', request);

  expect(await getMessages()).toHaveLength(1);
});

it('shortens a long body between code points', async () => {
  await editor.post('/news', {...news, body: '🌊'.repeat(500)});

  expect(await getMessages()).toMatchObject([{body: `${'🌊'.repeat(179)}…`}]);
});

describe('interrupted broadcast', () => {
  it('is sent by the next instance if the first stops before the job runs', async () => {
    await editor.post('/news', news);
    await server.api.close();

    const restartedServer = await createTestServer({
      databaseUrl: server.databaseUrl,
    });

    expect(await getMessages(pushToken, restartedServer)).toHaveLength(1);
  });

  it('is sent once if its connection ends in the middle of the statement', async () => {
    const {database} = server.context;
    const terminateBlockedBackend = sql`
      select pg_terminate_backend(pid) from pg_locks
      where not granted and relation = 'push_deliveries'::regclass
        and database = (select oid from pg_database where datname = current_database())`;
    await editor.post('/news', news);

    const {jobs} = await runTransaction(database, async transaction => {
      await transaction.execute(sql`lock table push_deliveries`);
      const runningJobs = server.drainJobs();
      await vi.waitUntil(
        async () =>
          (await database.execute(terminateBlockedBackend)).rowCount === 1,
        {timeout: 20_000},
      );
      return {jobs: runningJobs};
    });
    await jobs;

    expect(server.logLines.join()).toContain('Job failed and will be retried');
    expect(await getMessages()).toHaveLength(1);
  });

  it('is not repeated if the instance stops between storing it and completing the job', async () => {
    await editor.post('/news', news);
    await server.drainJobs();
    const {rowCount} = await server.context.database.execute(
      sql`update pgboss.job set state = 'retry' where name = 'send-topic-push'`,
    );

    const restartedServer = await createTestServer({
      databaseUrl: server.databaseUrl,
    });

    expect(rowCount).toBe(1);
    expect(await getMessages(pushToken, restartedServer)).toHaveLength(1);
  });
});
