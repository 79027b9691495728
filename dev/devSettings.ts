import * as z from 'zod';

import {
  type CoreConfig,
  loadEnvironment,
  readCoreConfig,
} from '../server/config';
import {parseSettings} from '../server/ConfigError';
import {getDevelopmentDatabaseUrl} from '../server/testing/temporaryDatabase';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  DEMO_PORT: portSchema.default(3001),
  PREVIEW_PORT: portSchema.default(8081),
  LOG_LEVEL: z.string().default('warn'),
});

export type DevSettings = z.output<typeof environmentSchema> & {
  databaseUrl: string;
  /** Null selects the demo town. */
  ownMunicipality: CoreConfig['municipality'] | null;
};

/** MUNICIPALITY_FILE also requires DATABASE_URL, so that a real town never shares the demo's default database. */
export function readDevSettings(): DevSettings {
  const environment = loadEnvironment();
  return {
    ...parseSettings(environmentSchema, environment, 'The environment'),
    databaseUrl: getDevelopmentDatabaseUrl(),
    ownMunicipality: environment.MUNICIPALITY_FILE
      ? readCoreConfig(environment).municipality
      : null,
  };
}
