import { FRESHNESS_MS } from '../../cache/changes.ts';
import { Fresh } from '../../cache/fresh.ts';
import type { Context } from '../../context.ts';
import { isNewerThanProgram } from '../../db/newer.ts';
import { Refusal } from '../../refusals.ts';

export class HealthService {
  private readonly isOutgrown: Fresh<boolean>;

  constructor({ db, clock }: Context) {
    this.isOutgrown = new Fresh(clock, FRESHNESS_MS, () => isNewerThanProgram(db));
  }

  /** Proves that the database answered within the last second, at no cost for each phone that asks. */
  async requireReady(): Promise<void> {
    if (await this.isOutgrown.get()) throw new Refusal('database_newer');
  }
}
