import {once} from 'node:events';
import {createServer} from 'node:http';
import {setTimeout} from 'node:timers/promises';

import {ConfigError} from '../server/ConfigError';
import {spawnExpo} from './expoCli';
import {startListening} from './network/startListening';

const POLL_INTERVAL_MS = 200;

export interface Metro {
  /** Resolves when the process has ended, for any reason. */
  closed: Promise<unknown>;
  close(): Promise<void>;
}

/** Resolves once Metro serves the preview page. `env` reaches the bundles as `process.env`. */
export async function startMetro(
  port: number,
  env: Record<string, string>,
): Promise<Metro> {
  // On a used port, Expo would offer another one instead of failing.
  await (await startListening(createServer(), port)).close();
  const metro = spawnExpo(['start', '--go', `--port=${port}`], {
    env: {EXPO_PUBLIC_FOLDER: 'dev/public', ...env},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const closed = once(metro, 'close');

  while (
    !(await fetch(`http://localhost:${port}/preview.html`).catch(() => null))
  ) {
    if (metro.exitCode !== null)
      throw new ConfigError(`Metro exited with code ${metro.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return {
    closed,
    async close() {
      metro.kill();
      await closed;
    },
  };
}
