import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {beforeEach, expect, it} from 'vitest';

import {signInAsStaff} from '../../testing/signIn';
import {createTestClient} from '../../testing/testClient';
import {createTestServer} from '../../testing/testServer';
import {revokedSessions} from './schema';
import {deleteExpiredRevocationsJob} from './sessionRevocation';

let server;
let staff;

beforeEach(async () => {
  server = await createTestServer();
  staff = await signInAsStaff(server);
});

it('refuses a token after its sign-out', async () => {
  await staff.delete('/auth/session');

  expect((await staff.get('/auth/session')).statusCode).toBe(401);
});

it('keeps the other sessions of the account', async () => {
  const otherToken = server.context.sessionTokens.issueToken({
    accountType: 'staffUser',
    id: staff.id,
  });

  await staff.delete('/auth/session');

  const response = await createTestClient(server.api, otherToken).get(
    '/auth/session',
  );
  expect(response.statusCode).toBe(200);
});

it.each([
  [1, 29],
  [0, 31],
])('keeps %i revocations after %i days', async (expectedCount, dayCount) => {
  await staff.delete('/auth/session');
  server.clock.advanceBy(dayCount * MS_PER_DAY);

  await deleteExpiredRevocationsJob.run(server.context);

  expect(await server.context.database.$count(revokedSessions)).toBe(
    expectedCount,
  );
});
