import {randomBytes} from 'node:crypto';

import pg from 'pg';

import {loadEnvironment} from '../config';
import {
  describeUnreachableDatabase,
  isConnectionError,
} from '../database/connectionErrors';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/townbell_dev';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns DATABASE_URL or the development default, optionally for another database on the same server. */
export function getDevelopmentDatabaseUrl(databaseName?: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database, from which others can be created and dropped. */
export async function runWithMaintenanceClient<Result>(
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getDevelopmentDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    throw isConnectionError(error)
      ? new Error(describeUnreachableDatabase(getDevelopmentDatabaseUrl()), {
          cause: error,
        })
      : error;
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function generateDatabaseName(): string {
  return `townbell_test_${randomBytes(8).toString('hex')}`;
}

export async function dropDatabase(name: string): Promise<void> {
  await runWithMaintenanceClient(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}

/** Creates a copy of `templateName`; by default an empty database. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = generateDatabaseName();
  await runWithMaintenanceClient(client =>
    client.query(
      `create database ${name} template ${pg.escapeIdentifier(templateName)}`,
    ),
  );
  return {
    name,
    url: getDevelopmentDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}

/** Creates a copy of `templateName`. The first caller builds that template, which gets its name only when it is complete. */
export async function cloneTemplateDatabase(
  templateName: string,
  populateTemplate: (databaseUrl: string) => Promise<void>,
): Promise<TemporaryDatabase> {
  await runWithMaintenanceClient(async client => {
    // Test files run in parallel. The lock ends with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [templateName],
    );
    if (rowCount === 1) return;
    const draft = await createTemporaryDatabase();
    try {
      await populateTemplate(draft.url);
      await client.query(
        `alter database ${draft.name} rename to ${templateName}`,
      );
    } finally {
      await draft.drop();
    }
  });
  return createTemporaryDatabase(templateName);
}
