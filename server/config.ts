import {existsSync} from 'node:fs';

import * as z from 'zod';

import {parseSettings} from './ConfigError';
import {
  type MunicipalityConfig,
  readMunicipalityConfig,
} from './municipalityConfig';

const SESSION_SECRET_MIN_LENGTH = 32;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    text =>
      text
        .split(',')
        .every(address => proxyAddressSchema.safeParse(address.trim()).success),
    {
      error:
        'must be true, false, or comma-separated IP addresses and CIDR ranges',
    },
  );

const coreEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {error: 'must start with postgres://'}),
  MUNICIPALITY_FILE: z.string(),
});

const serverEnvironmentSchema = coreEnvironmentSchema.extend({
  SESSION_SECRET: z.string().min(SESSION_SECRET_MIN_LENGTH),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, {error: 'must start with smtp:// or smtps://'}),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union([
      z.stringbool({truthy: ['true'], falsy: ['false']}),
      proxyListSchema,
    ])
    .default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

/** The settings that the CLI needs. */
export interface CoreConfig {
  databaseUrl: string;
  municipality: MunicipalityConfig;
}

export interface ServerConfig extends CoreConfig {
  sessionSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  /** True, or the comma-separated addresses and CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustProxy: boolean | string;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

/** Returns the process environment, completed by `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  return parseSettings(
    schema,
    Object.fromEntries(nonEmptyEntries),
    'The environment',
  );
}

export function readCoreConfig(environment: Environment): CoreConfig {
  const settings = parseEnvironment(coreEnvironmentSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    municipality: readMunicipalityConfig(settings.MUNICIPALITY_FILE),
  };
}

export function readServerConfig(environment: Environment): ServerConfig {
  const settings = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    ...readCoreConfig(environment),
    sessionSecret: settings.SESSION_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
