import {defineConfig} from '@playwright/test';

import {baseConfig} from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    {name: 'flows', testDir: 'e2e', testIgnore: '**/screenshots/**'},
    {name: 'accessibility', testDir: 'e2e/screenshots'},
  ],
});
