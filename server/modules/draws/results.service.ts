import uniqBy from 'lodash/uniqBy.js';
import type { DrawResult, DrawResultList } from '#domain/api/draws';
import type { StampList } from '#domain/api/tickets';
import type { Context } from '../../context.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { customerMonth } from './months.ts';
import * as queries from './queries.ts';
import type { Entry } from './queries.ts';

/** It shows once the draw has run and the customer holds a stamp of a later month, whichever comes last. */
function resultOf({ month, runAt, prize, prizeNames, voucherCode, redeemedAt }: Entry, entries: Entry[]): DrawResult {
  const later = entries.find((entry) => entry.month > month)?.createdAt;
  if (!runAt || !later) {
    return { month, outcome: 'pending', prize: null, voucherCode: null, revealedAt: null, redeemedAt: null };
  }
  const times = {
    revealedAt: (runAt > later ? runAt : later).toISOString(),
    redeemedAt: redeemedAt?.toISOString() ?? null,
  };
  return {
    month,
    outcome: prize === null ? 'lost' : 'won',
    prize,
    prizeNames: prizeNames ?? undefined,
    voucherCode,
    ...times,
  };
}

/** Revealing writes nothing, so a stamp and a draw at the same instant cannot miss it. */
export class ResultService {
  private readonly directory: StoreDirectory;
  private readonly entriesOf: (userId: string) => Promise<Entry[]>;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.entriesOf = queries.entryReader(context.db);
  }

  async stampsOf(userId: string): Promise<StampList> {
    const entries = await this.entriesOf(userId);
    const stamps = entries.map(({ id, month, createdAt }) => ({ id, month, createdAt: createdAt.toISOString() }));
    return { stamps, currentMonth: await this.monthFor(entries) };
  }

  async resultsOf(userId: string): Promise<DrawResultList> {
    const entries = await this.entriesOf(userId);
    const currentMonth = await this.monthFor(entries);
    const past = uniqBy(entries, 'month').filter(({ month, runAt }) => month < currentMonth || runAt);
    return { draws: past.map((entry) => resultOf(entry, entries)).sort((a, b) => (a.month < b.month ? 1 : -1)) };
  }

  private async monthFor(entries: Entry[]): Promise<string> {
    return customerMonth(await this.directory.get(), entries, this.context.clock.now());
  }
}
