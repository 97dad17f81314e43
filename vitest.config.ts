import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // One more than the default, since workers often wait for PostgreSQL.
    maxWorkers: availableParallelism(),
    projects: [
      {
        test: {
          name: 'rules',
          include: ['{domain,console,scripts,bench,test/project}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'server/testing/globalSetup.ts',
          // Optimising PGlite's WebAssembly takes longer than a file's tests gain from it.
          execArgv: ['--liftoff-only'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
