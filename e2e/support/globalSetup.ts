import {
  dropDatabase,
  generateDatabaseName,
} from '../../server/testing/temporaryDatabase';
import {buildPhonePage} from './buildPhonePage';

/** Builds the phone page, and names the demo template for the workers. A run drops only a template that it named. */
export default async function setUpRun(): Promise<
  (() => Promise<void>) | undefined
> {
  await buildPhonePage();
  if (process.env.DEMO_TEMPLATE_NAME) return undefined;
  const templateName = generateDatabaseName();
  process.env.DEMO_TEMPLATE_NAME = templateName;
  return () => dropDatabase(templateName);
}
