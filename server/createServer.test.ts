import {buildPlace} from '@townbell/domain/testing/builders';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {writeContent} from './modules/content/writeContent';
import {signInAsStaff} from './testing/signIn';
import {runWithMaintenanceClient} from './testing/temporaryDatabase';
import {createTestServer, type TestServer} from './testing/testServer';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

function setDatabaseReachable(isReachable: boolean) {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  return runWithMaintenanceClient(async client => {
    await client.query(
      `alter database ${name} allow_connections ${isReachable}`,
    );
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
  });
}

describe('a database outage', () => {
  it('is answered with 503', async () => {
    await setDatabaseReachable(false);

    expect((await server.anonymous.get('/sync')).json().code).toBe(
      'service_unavailable',
    );
  });

  it('ends without a restart', async () => {
    await setDatabaseReachable(false);
    await server.anonymous.get('/health');

    await setDatabaseReachable(true);

    expect((await server.anonymous.get('/health')).json()).toEqual({
      status: 'ok',
    });
  });

  it('inside a transaction leaks no connection', async () => {
    const pool = server.context.database.$client;

    const write = writeContent(server.context, transaction =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(write).rejects.toThrow();
    expect(pool.totalCount).toBe(pool.idleCount);
  });
});

describe('errors', () => {
  it.each([
    ['/unknown', 'not_found'],
    ['/media/%ff', 'validation_failed'],
  ])('for GET %s have the code %s', async (url, code) => {
    expect((await server.anonymous.get(url)).json()).toEqual({
      code,
      message: expect.any(String),
    });
  });

  it('name an oversized body', async () => {
    expect(
      (
        await server.anonymous.post('/auth/business', {
          accessCode: 'x'.repeat(2_000_000),
        })
      ).json().code,
    ).toBe('payload_too_large');
  });
});

it('accepts a JSON content type on a request without a body', async () => {
  const staff = await signInAsStaff(server);

  const response = await staff.request({
    method: 'DELETE',
    url: '/auth/session',
    headers: {'content-type': 'application/json'},
  });

  expect(response.statusCode).toBe(204);
});

describe('logs', () => {
  it('hold the route but no query string or address', async () => {
    await server.anonymous.get('/sync?since=private');

    const logText = server.logLines.join('');

    expect(logText).toContain('"route":"/sync"');
    expect(logText).not.toMatch(/private|127\.0\.0\.1/);
  });

  it('hold no values of a failed query', async () => {
    const staff = await signInAsStaff(server);
    await server.context.database.execute(
      sql`alter table content_items add constraint always_violated check (false)`,
    );

    await staff.post('/places', buildPlace({name: 'Private name'}));

    expect(server.logLines.join('')).toContain('always_violated');
    expect(server.logLines.join('')).not.toContain('Private name');
  });
});
