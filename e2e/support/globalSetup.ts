import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {
  dropDatabase,
  generateDatabaseName,
} from '../../server/testing/temporaryDatabase';
import {buildPhonePage} from './buildPhonePage';
import {listSourceFiles} from './listSourceFiles';

const DEMO_SOURCE_DIRECTORIES = [
  'dev/demo',
  'domain/content',
  'server/database/migrations',
];

async function getCachedTemplateName(): Promise<string> {
  const hash = createHash('sha256');
  for (const filePath of await listSourceFiles(DEMO_SOURCE_DIRECTORIES))
    hash.update(await readFile(filePath));
  return `townbell_demo_${hash.digest('hex').slice(0, 16)}`;
}

/** Builds the phone page and names the demo template database, which outlives the run only with CACHE_DEMO set. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await buildPhonePage();
  const isCached = Boolean(process.env.CACHE_DEMO);
  const templateName = isCached
    ? await getCachedTemplateName()
    : generateDatabaseName();
  process.env.DEMO_TEMPLATE_NAME = templateName;
  return async () => {
    if (!isCached) await dropDatabase(templateName);
  };
}
