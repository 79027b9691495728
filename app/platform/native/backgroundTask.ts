import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const TASK_NAME = 'backgroundRefresh';
/** The smallest interval that the systems accept. They decide when the task actually runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the bundle loads, because the system can start the app for this task alone. */
export async function registerBackgroundTask(
  runTask: () => Promise<'success' | 'failed'>,
): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await runTask()) === 'success'
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
  await registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  });
}
