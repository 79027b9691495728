import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {DEMO_TOWN} from '../../dev/demo/demoTown';
import {PROJECT_DIRECTORY} from '../../dev/expoCli';
import {getLaunchOptions} from './browserOptions';
import {DEFAULT_VARIANT} from './variants';

export const baseConfig = defineConfig({
  globalSetup: path.join(PROJECT_DIRECTORY, 'e2e/support/globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  reporter: 'list',
  workers: '75%',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: DEFAULT_VARIANT.viewport,
    timezoneId: DEMO_TOWN.timeZone,
    locale: DEFAULT_VARIANT.languageTag,
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
