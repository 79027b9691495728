import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,scripts,benchmarks}/**/*.test.ts'],
    setupFiles: ['domain/testing/seedPropertyTests.ts'],
    globalSetup: ['server/testing/globalSetup.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
