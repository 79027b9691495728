import {randomUUID} from 'node:crypto';

import {buildOutgoingPush} from '@townbell/domain/testing/pushBuilders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {pollMessages, registerForPush} from '../../testing/reportRequests';
import {createDeviceClient} from '../../testing/signIn';
import {createTestClient} from '../../testing/testClient';
import {createTestServer} from '../../testing/testServer';
import {
  DEVICE_RETENTION_DAYS,
  expirePushDataJob,
  MESSAGE_RETENTION_DAYS,
} from './expirePushDataJob';

let server;
let device;
let pushToken;

beforeEach(async () => {
  server = await createTestServer();
  device = createDeviceClient(server);
  pushToken = await registerForPush(device, {topics: ['news']});
});

const broadcast = title =>
  server.context.pushGateway.sendToTopic('news', buildOutgoingPush({title}));
const getTitles = async (afterMessageId = 0, token = pushToken) =>
  (await pollMessages(server, token, {afterMessageId})).map(({title}) => title);
const getPollStatus = async () =>
  (await createTestClient(server.api, pushToken).get('/push/messages'))
    .statusCode;

async function receiveLastId() {
  return (await pollMessages(server, pushToken)).at(-1).id;
}

describe('cursor', () => {
  it('gives a phone that was offline each message once, in order', async () => {
    await broadcast('first');
    const cursor = await receiveLastId();
    await broadcast('second');
    await broadcast('third');

    expect(await getTitles(cursor)).toEqual(['second', 'third']);
    expect(await getTitles(await receiveLastId())).toEqual([]);
  });

  it('neither hides nor repeats a message when the server never issued it', async () => {
    await broadcast('first');
    await getTitles(await receiveLastId());
    await broadcast('second');

    expect(await getTitles(Number.MAX_SAFE_INTEGER)).toEqual(['second']);
  });

  it('hides no message after a restore to a time before it was issued', async () => {
    await broadcast('lost by the restore');
    const cursor = await receiveLastId();
    await server.context.database.execute(
      sql`truncate push_messages, push_deliveries restart identity`,
    );
    await broadcast('first');
    await broadcast('second');

    expect(await getTitles(cursor)).toEqual(['first', 'second']);
  });

  it('skips no message while broadcasts and direct messages are stored at once', async () => {
    const sends = Array.from({length: 10}, () => [
      broadcast('topic'),
      server.context.pushGateway.send(pushToken, buildOutgoingPush()),
    ]).flat();

    const messages = [];
    while (messages.length < sends.length) {
      messages.push(
        ...(await pollMessages(server, pushToken, {
          afterMessageId: messages.at(-1)?.id,
          waitSeconds: 10,
        })),
      );
    }

    expect(messages).toEqual(await pollMessages(server, pushToken));
  });
});

describe('registration', () => {
  it('gives a new installation no old messages', async () => {
    await broadcast('old');

    expect(
      await getTitles(0, await registerForPush(createDeviceClient(server))),
    ).toEqual([]);
  });

  it('gives a new token of the same device no old messages', async () => {
    await broadcast('old');

    expect(await getTitles(0, await registerForPush(device))).toEqual([]);
  });

  it('keeps pending messages and stops new ones when a topic is removed', async () => {
    await broadcast('before');
    await registerForPush(device, {pushToken, topics: []});
    await broadcast('after');

    expect(await getTitles()).toEqual(['before']);
  });

  it("rejects another device's token", async () => {
    const response = await createDeviceClient(server).post('/devices', {
      deviceId: randomUUID(),
      pushToken,
      topics: [],
    });

    expect(response.statusCode).toBe(409);
  });

  it('ends when the device deletes its data', async () => {
    await device.delete('/devices/me');

    expect(await getPollStatus()).toBe(401);
  });
});

describe('expiry', () => {
  async function expireAfterDays(dayCount) {
    server.clock.advanceBy(dayCount * MS_PER_DAY);
    await expirePushDataJob.run(server.context);
  }

  it('deletes old messages only', async () => {
    await broadcast('old');
    await expireAfterDays(MESSAGE_RETENTION_DAYS);
    await broadcast('new');
    await expireAfterDays(1);

    expect(await getTitles()).toEqual(['new']);
  });

  it('deletes a stale device', async () => {
    await expireAfterDays(DEVICE_RETENTION_DAYS + 1);

    expect(await getPollStatus()).toBe(401);
  });

  it('keeps a device that has polled', async () => {
    await expireAfterDays(DEVICE_RETENTION_DAYS);
    await getTitles();
    await expireAfterDays(1);

    expect(await getPollStatus()).toBe(200);
  });
});
