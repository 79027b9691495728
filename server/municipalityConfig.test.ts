import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {expect, it} from 'vitest';

import {
  municipalityConfigSchema,
  readMunicipalityConfig,
} from './municipalityConfig';

const EXAMPLE_PATH = fileURLToPath(
  new URL('../docs/municipality.example.json', import.meta.url),
);

it('accepts every field of the example file', () => {
  expect(readMunicipalityConfig(EXAMPLE_PATH)).toMatchObject(
    JSON.parse(readFileSync(EXAMPLE_PATH, 'utf8')),
  );
});

it('converts the host of websiteUrl to Punycode', () => {
  const {websiteUrl} = municipalityConfigSchema.shape;

  expect(websiteUrl.parse('https://bücher.example')).toBe(
    'https://xn--bcher-kva.example/',
  );
});
