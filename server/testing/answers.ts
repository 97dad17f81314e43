import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database.ts';
import { answers } from '../db/schema/answers.ts';

type Answer = typeof answers.$inferInsert;

/** Five scores from 1 to 5, for a total from 5 to 25. */
export function scoresAddingUpTo(total: number): number[] {
  return [0, 1, 2, 3, 4].map((question) => Math.floor((total + question) / 5));
}

/** Stores answers with no ticket behind them, each from a new person unless `personKey` says otherwise. */
export async function insertAnswers(
  db: Database,
  rows: (Pick<Answer, 'storeId' | 'scores' | 'createdAt'> & Partial<Answer>)[],
): Promise<void> {
  const defaults = { gender: 'female', ageBand: '30s', style: 'short' } as const;
  if (rows.length > 0)
    await db.insert(answers).values(rows.map((row) => ({ personKey: randomUUID(), ...defaults, ...row })));
}
