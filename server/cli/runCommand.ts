import {systemClock} from '@townbell/domain/time/clock';
import type {Command} from 'commander';
import {destination} from 'pino';

import {loadEnvironment, readCoreConfig} from '../config';
import type {CoreContext} from '../context';
import {closeDatabase, openDatabase} from '../database/database';
import {migrateDatabase} from '../database/migrateDatabase';
import {createLogger} from '../logger';

interface CommandOutput {
  /** Printed with `--json`. */
  json: unknown;
  text: string;
}

/** Migrates the database, runs `action`, and prints its output in the format that the operator chose. */
export async function runCommand(
  command: Command,
  action: (context: CoreContext) => Promise<CommandOutput>,
): Promise<void> {
  const {databaseUrl, municipality} = readCoreConfig(loadEnvironment());
  // Logs go to stderr, so that stdout holds only the command's output.
  const logger = createLogger('warn', destination(process.stderr.fd));
  const database = openDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database);
    const {json, text} = await action({
      database,
      logger,
      municipality,
      clock: systemClock,
    });
    const output = command.optsWithGlobals<{json?: boolean}>().json
      ? JSON.stringify(json, null, 2)
      : text;
    process.stdout.write(output.endsWith('\n') ? output : `${output}\n`);
  } finally {
    await closeDatabase(database);
  }
}
