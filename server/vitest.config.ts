import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,scripts}/**/*.test.ts'],
    exclude: [...defaultExclude, 'test/system/**'],
    setupFiles: ['zod/compile'],
    // Each test file has its own server and database, so files can share the loaded modules.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
