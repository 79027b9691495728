import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_CONNECTION_COUNT = 10;
const DRIZZLE_OPTIONS = {casing: 'snake_case'} as const;

/** Runs queries, inside or outside a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & {$client: pg.Pool};
export type Transaction = Queryable & {
  $client: pg.PoolClient;
  afterCommit(callback: () => void): void;
};

/** Returns a pool that replaces lost connections on demand. */
export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without these listeners, a lost connection would end the process.
  pool.on('error', error =>
    logger.warn({err: error}, 'Idle database connection lost'),
  );
  pool.on('connect', client => {
    client.on('error', error =>
      logger.debug({err: error}, 'Database connection error'),
    );
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/**
 * Commits when `callback` resolves and rolls back when it rejects. Use it in place of Drizzle's `transaction`, which
 * leaks its connection when BEGIN fails and hides the client that the job queue needs.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  isolationLevel: 'read committed' | 'repeatable read' = 'read committed',
): Promise<Result> {
  const client = await database.$client.connect();
  const commitCallbacks: (() => void)[] = [];
  const transaction = Object.assign(drizzle(client, DRIZZLE_OPTIONS), {
    afterCommit: (commitCallback: () => void) =>
      void commitCallbacks.push(commitCallback),
  });

  let result: Result;
  try {
    await client.query(`begin isolation level ${isolationLevel}`);
    result = await callback(transaction);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  commitCallbacks.forEach(commitCallback => commitCallback());
  return result;
}
