import {execFileSync} from 'node:child_process';

export type PhonePlatform = 'android' | 'ios';

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runTool(executable: string, toolArguments: string[]): string {
  return execFileSync(executable, toolArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

export function runNodeScript(
  scriptPath: string,
  scriptArguments: string[],
): string {
  return runTool(process.execPath, [scriptPath, ...scriptArguments]);
}
