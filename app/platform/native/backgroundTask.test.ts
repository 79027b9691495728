import {BackgroundTaskResult} from 'expo-background-task';
import {defineTask, type TaskManagerTaskBody} from 'expo-task-manager';

import {registerBackgroundTask} from './backgroundTask';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(),
}));

it.each([
  ['success', BackgroundTaskResult.Success],
  ['failed', BackgroundTaskResult.Failed],
] as const)(
  'passes the outcome %s to the system',
  async (outcome, expectedResult) => {
    await registerBackgroundTask(async () => outcome);
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;

    expect(await executeTask({} as TaskManagerTaskBody)).toBe(expectedResult);
  },
);
