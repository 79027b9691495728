import {readFileSync} from 'node:fs';

import {
  municipalitySchema,
  publicTileSourceSchema,
} from '@townbell/domain/municipality/municipality';
import {
  createTextSchema,
  emailSchema,
  webUrlSchema,
} from '@townbell/domain/validation/fields';
import * as z from 'zod';

import {ConfigError, parseSettings} from './ConfigError';

function encodeInternationalUrl(url: string): string {
  return /\P{ASCII}/u.test(url) && URL.canParse(url) ? new URL(url).href : url;
}

const tileSourceSchema = publicTileSourceSchema.extend({
  urlTemplate: webUrlSchema.refine(
    template =>
      template.includes('{bbox}') ||
      ['{z}', '{x}', '{y}'].every(name => template.includes(name)),
    {error: 'must contain {z}, {x} and {y}, or {bbox}'},
  ),
});

const eventFeedSchema = z.object({
  url: webUrlSchema,
  category: createTextSchema(1, 40),
});

/** The whole municipality file. Phones receive only the fields of `municipalitySchema`. */
export const municipalityConfigSchema = municipalitySchema.extend({
  // A web view reports a host with umlauts in Punycode, and the phone's URL class cannot convert it.
  websiteUrl: webUrlSchema.overwrite(encodeInternationalUrl),
  /** ISO 3166-1 alpha-2. With `regionName`, it selects the public holidays of imported opening hours. */
  countryCode: z
    .string()
    .toLowerCase()
    .regex(/^[a-z]{2}$/),
  regionName: createTextSchema(1, 100).nullable().default(null),
  reportNotificationEmail: emailSchema.nullable().default(null),
  eventFeeds: z.array(eventFeedSchema).default([]),
  tileSources: z.object({
    standard: tileSourceSchema,
    satellite: tileSourceSchema,
  }),
});

export type MunicipalityConfig = z.output<typeof municipalityConfigSchema>;

function readJsonFile(path: string): unknown {
  try {
    // TextDecoder removes the byte order mark that Windows editors write.
    return JSON.parse(
      new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(path)),
    );
  } catch (error) {
    throw new ConfigError(
      `MUNICIPALITY_FILE (${path}) cannot be read as UTF-8 JSON: ${String(error)}`,
    );
  }
}

export function readMunicipalityConfig(path: string): MunicipalityConfig {
  return parseSettings(
    municipalityConfigSchema,
    readJsonFile(path),
    `MUNICIPALITY_FILE (${path})`,
  );
}
