import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,scripts,test}/**/*.test.ts'],
    exclude: ['test/phone/**'],
    setupFiles: ['test/support/configurePropertyTests.ts'],
    pool: 'threads',
    isolate: false,
    testTimeout: 60_000,
  },
});
