import {createAppServices, type HeadlessPlatform} from './appServices';
import {memoizeByOwner} from './memoizeByOwner';
import {SYNC_TASKS} from './sync/syncTasks';

/** The mounted app and headless code share one instance, so that their syncs never overlap. */
export const getAppServices = memoizeByOwner((platform: HeadlessPlatform) =>
  createAppServices(platform, SYNC_TASKS),
);
