import type { Database } from '../../db/database.ts';
import * as queries from './live.queries.ts';
import type { Correction, Count, Sample, StandingCount } from './live.queries.ts';

export type { Correction, Count, Sample, StandingCount };

/** The standing counts, held against desks until the transaction ends. */
export async function lockCounts(tx: Database, storeIds: string[]): Promise<Map<string, StandingCount>> {
  return new Map((await queries.lockCounts(tx, storeIds)).map((count) => [count.storeId, count]));
}

/** For counts that were not typed. After the commit, await `LiveService.reread`. */
export async function saveCounts(
  tx: Database,
  { counts, samples, corrections }: { counts: Count[]; samples: Sample[]; corrections: Correction[] },
): Promise<void> {
  if (counts.length > 0) await queries.saveCounts(tx, counts);
  if (samples.length > 0) await queries.saveSamples(tx, samples);
  if (corrections.length > 0) await queries.correctSamples(tx, corrections);
}

/** For a store that is disconnected. After the commit, await `LiveService.reread`. */
export const dropFedEstimates = queries.dropFedEstimates;
