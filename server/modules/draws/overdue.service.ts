import type { Context } from '../../context.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { hasEndedEverywhere } from './months.ts';
import * as queries from './queries.ts';

export class OverdueDraws {
  private readonly directory: StoreDirectory;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
  }

  /** The months that are over, and whose entrants still wait for their draw. */
  async months(): Promise<string[]> {
    const { db, clock } = this.context;
    const [known, stamped] = [await this.directory.get(), await queries.monthsWithStamps(db)];
    const drawn = (await queries.allDraws(db)).flatMap(({ month, runAt }) => (runAt ? month : []));
    return stamped.filter((month) => !drawn.includes(month) && hasEndedEverywhere(month, known, clock.now()));
  }
}
