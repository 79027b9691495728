import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

import {ConfigError} from './ConfigError';
import {ApiError} from './http/ApiError';

/** Prints why an entry point failed and sets the exit code. Only unexpected errors get a stack trace. */
export function reportFatalError(error: unknown): void {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof ConfigError || cause instanceof ApiError)
    console.error(cause.message);
  else if (cause instanceof pg.DatabaseError)
    console.error(`PostgreSQL (DATABASE_URL): ${cause.message}`);
  else console.error(cause);
  process.exitCode = 1;
}
