import {defineConfig} from '@playwright/test';

import {baseConfig} from '../support/baseConfig';
import type {TestOptions} from '../support/test';

export default defineConfig<TestOptions>(baseConfig, {
  timeout: 600_000,
  use: {
    captureMode: 'screenshots',
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
  },
});
