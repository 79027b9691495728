import {
  dropDatabase,
  generateDatabaseName,
} from '../../server/testing/temporaryDatabase';
import {buildPhonePage} from './buildPhonePage';

/** Builds the phone page and names this run's demo template database. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await buildPhonePage();
  const templateName = generateDatabaseName();
  process.env.DEMO_TEMPLATE_NAME = templateName;
  return () => dropDatabase(templateName);
}
