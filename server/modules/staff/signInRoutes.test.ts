import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {startSmtpSink} from '../../../dev/mail/smtpSink';
import {createTestClient} from '../../testing/testClient';
import {createTestServer} from '../../testing/testServer';
import {createSmtpMailer} from '../mail/mailer';
import {addStaffAccount} from './staffAccounts';

const email = 'clerk@town.example';
let server;
let sink;

beforeEach(async () => {
  sink = await startSmtpSink();
  onTestFinished(() => sink.close());
  server = await createTestServer({
    mailer: createSmtpMailer({smtpUrl: sink.url, mailFrom: 'app@town.example'}),
  });
  await addStaffAccount(server.context.database, {
    email,
    displayName: 'Clerk',
    role: 'staff',
  });
});

const postRequest = (address = email, instance = server) =>
  instance.anonymous.post('/auth/staff/request', {email: address});
const verifyCode = (code, address = email) =>
  server.anonymous.post('/auth/staff/verify', {email: address, code});
const getWrongCode = code => (code === '00000000' ? '00000001' : '00000000');

async function requestCode(address = email) {
  await postRequest(address);
  await server.drainJobs();
  return sink.getLastSignInCode(email);
}

it('signs in with the code that arrives over SMTP', async () => {
  const {token} = (
    await verifyCode(await requestCode(' Clerk@Town.example '))
  ).json();

  expect(
    (await createTestClient(server.api, token).get('/auth/session')).json(),
  ).toMatchObject({role: 'staff', email});
});

it('answers 204 for an unknown address and sends nothing', async () => {
  const response = await postRequest('nobody@town.example');
  await server.drainJobs();

  expect(response.statusCode).toBe(204);
  expect(sink.messages).toEqual([]);
});

it('answers a wrong code and an unknown address alike', async () => {
  const wrongCode = getWrongCode(await requestCode());

  expect((await verifyCode(wrongCode, 'nobody@town.example')).json()).toEqual(
    (await verifyCode(wrongCode)).json(),
  );
});

it("rejects a code for another account's address", async () => {
  await addStaffAccount(server.context.database, {
    email: 'other@town.example',
    displayName: 'Other',
    role: 'staff',
  });
  await postRequest('other@town.example');

  expect(
    (await verifyCode(await requestCode(), 'other@town.example')).statusCode,
  ).toBe(401);
});

it('accepts a code once, also in simultaneous requests', async () => {
  const code = await requestCode();

  const responses = await Promise.all([
    verifyCode(code),
    verifyCode(code),
    verifyCode(code),
  ]);

  expect(responses.map(response => response.statusCode).sort()).toEqual([
    200, 401, 401,
  ]);
});

it.each([
  [9, 200],
  [10, 401],
])('after %i minutes answers %i', async (minuteCount, expectedStatusCode) => {
  const code = await requestCode();
  server.clock.advanceBy(minuteCount * MS_PER_MINUTE);

  expect((await verifyCode(code)).statusCode).toBe(expectedStatusCode);
});

it.each([
  [4, 200],
  [5, 401],
])(
  'after %i wrong attempts answers the right code with %i',
  async (attemptCount, expectedStatusCode) => {
    const code = await requestCode();
    await Promise.all(
      Array.from({length: attemptCount}, () => verifyCode(getWrongCode(code))),
    );

    expect((await verifyCode(code)).statusCode).toBe(expectedStatusCode);
  },
);

it('invalidates a code when a new one is sent', async () => {
  const oldCode = await requestCode();
  await requestCode();

  expect((await verifyCode(oldCode)).statusCode).toBe(401);
});

it('stores the code in neither the code table nor the job table', async () => {
  const code = await requestCode();

  const {rows} = await server.context.database.execute(
    sql`select to_jsonb(job) as row from pgboss.job union all select to_jsonb(sign_in_codes) from sign_in_codes`,
  );

  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain(code);
});

describe('throttle', () => {
  it.each([email, 'nobody@town.example'])(
    'refuses the sixth request for %s, on any instance',
    async address => {
      const otherServer = await createTestServer({
        databaseUrl: server.databaseUrl,
      });
      await Promise.all(Array.from({length: 5}, () => postRequest(address)));

      expect((await postRequest(address, otherServer)).statusCode).toBe(429);
    },
  );

  it('is reset by a successful sign-in', async () => {
    await Promise.all(Array.from({length: 4}, () => postRequest()));
    await verifyCode(await requestCode());

    expect((await postRequest()).statusCode).toBe(204);
  });
});
