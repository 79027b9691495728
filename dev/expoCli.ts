import {type ChildProcess, spawn, type StdioOptions} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Starts the Expo CLI without its network features. */
export function spawnExpo(
  commandArguments: string[],
  {env, stdio}: {env?: Record<string, string>; stdio: StdioOptions},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
