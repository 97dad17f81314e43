import type { TestProject } from 'vitest/node';
import { findPostgres, startPostgres } from './postgresCluster.ts';

declare module 'vitest' {
  interface ProvidedContext {
    /** Null where PostgreSQL is not installed. */
    postgresUrl: string | null;
  }
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const wanted = process.env.CI === 'true' || findPostgres() !== undefined;
  const cluster = wanted ? await startPostgres({ fsync: 'off', max_connections: '200' }) : undefined;
  project.provide('postgresUrl', cluster?.url ?? null);
  return async () => cluster?.destroy();
}
