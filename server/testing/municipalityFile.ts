import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {onTestFinished} from 'vitest';

import {buildMunicipalityConfig} from './fakes';

/** Returns the path of a file that is deleted when the current test finishes. */
export function writeMunicipalityFile(
  text = JSON.stringify(buildMunicipalityConfig()),
): string {
  const directory = mkdtempSync(join(tmpdir(), 'townbell-config-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const path = join(directory, 'municipality.json');
  writeFileSync(path, text);
  return path;
}
