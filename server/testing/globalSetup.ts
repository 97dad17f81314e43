import { build as bundle } from 'esbuild';
import type { TestProject } from 'vitest/node';
import { build } from '../../test/demo/command.ts';
import { findPostgres, startPostgres } from './postgresCluster.ts';

declare module 'vitest' {
  interface ProvidedContext {
    /** Null where PostgreSQL is not installed. */
    postgresUrl: string | null;
  }
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  // Tests start dozens of servers, and a bundled one starts in half the time.
  await build('server');
  await bundle({
    entryPoints: ['server/testing/serveWithTestKeys.ts'],
    outdir: 'build/testing',
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    packages: 'external',
  });

  const wanted = process.env.CI === 'true' || findPostgres() !== undefined;
  const cluster = wanted ? await startPostgres({ fsync: 'off', max_connections: '200' }) : undefined;
  project.provide('postgresUrl', cluster?.url ?? null);
  return async () => cluster?.destroy();
}
