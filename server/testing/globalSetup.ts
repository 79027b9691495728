import type {TestProject} from 'vitest/node';

import {isConnectionError} from '../database/connectionErrors';
import {dropDatabase, generateDatabaseName} from './temporaryDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Names this run's template database. The first test that needs it creates it, so other tests need no PostgreSQL. */
export function setup(project: TestProject): () => Promise<void> {
  const templateName = generateDatabaseName();
  project.provide('templateDatabaseName', templateName);
  return () =>
    dropDatabase(templateName).catch((error: unknown) => {
      if (!isConnectionError(error)) throw error;
    });
}
