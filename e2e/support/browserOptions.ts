import {existsSync} from 'node:fs';
import path from 'node:path';

import type {LaunchOptions} from '@playwright/test';

import {loadEnvironment} from '../../server/config';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const {PATH: searchPath = '', CHROMIUM_PATH} = loadEnvironment();
  const directories = searchPath.split(path.delimiter);
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // WebGL, for the panorama viewer, runs in software; all other drawing is faster without a simulated GPU.
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
      '--disable-lcd-text',
      // No test reaches another machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
