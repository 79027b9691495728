import type {AppServices, HeadlessPlatform} from './appServices';
import {getAppServices} from './getAppServices';

async function syncUntilIdle({sync, jobs}: AppServices): Promise<boolean> {
  const jobErrors: unknown[] = [];
  const unsubscribe = jobs.subscribeToErrors(error => jobErrors.push(error));
  try {
    const {failure} = await sync.run('background');
    await jobs.waitUntilIdle();
    return failure === null && jobErrors.length === 0;
  } finally {
    unsubscribe();
  }
}

/** Syncs and runs every sync task, with or without a mounted app. It never rejects. */
export async function runBackgroundTask(
  platform: HeadlessPlatform,
): Promise<'success' | 'failed'> {
  try {
    const isSuccessful = await syncUntilIdle(getAppServices(platform));
    return isSuccessful ? 'success' : 'failed';
  } catch {
    return 'failed';
  }
}
