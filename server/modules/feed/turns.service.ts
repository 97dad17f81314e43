import type { Turn } from '#domain/api/tickets';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { DAY_MS } from '#domain/time';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { dayNumberOf, minuteAt, storeTimeAt } from '../../storeTime.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { LiveService } from '../waits/live.service.ts';
import * as queries from './queries.ts';
import { readingAt } from './rules/counts.ts';
import { Ledger } from './rules/ledger.ts';
import { paceFrom } from './rules/minutes.ts';
import type { Ticket } from './rules/queue.ts';
import { daysAround } from './rules/queueDay.ts';
import { placesOf, ticketKey, turnOf, type Places } from './rules/turn.ts';

/** From a ticket's scan. */
export const TURN_LASTS_MS = DAY_MS;

/** All that a store's line rests on. */
interface LineBasis {
  known: KnownStores;
  revision: number;
  minute: number;
}

/** Customers ask every few seconds, so a store's line is read once for each change and minute, whoever asks. */
export class Turns {
  private readonly directory: StoreDirectory;
  private readonly live: LiveService;
  private readonly readLine: ReturnType<typeof queries.lineReader>;
  private readonly lines = new Derived<LineBasis, Places>();

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
    this.readLine = queries.lineReader(context.db);
  }

  /** Null where the store's machine cannot say. */
  async of(
    { storeId, date, number }: { storeId: string; date: string; number: string },
    scannedMs: number,
  ): Promise<Turn | null> {
    const nowMs = this.context.clock.now();
    if (nowMs - scannedMs > TURN_LASTS_MS) return null;
    const count = (await this.live.counts()).of(storeId);
    // A typed count is fresh, but says nothing of where a silent machine's tickets now stand.
    if (count?.line == null || count.problem || nowMs - (count.heardMs ?? 0) > LIVE_WAIT_FRESH_MS) return null;
    const known = await this.directory.get();
    const store = known.byId.get(storeId);
    if (!store) return null;
    const basis = { known, revision: count.line, minute: minuteAt(count.atMs) };
    const places = await this.lines.get(storeId, basis, () => this.read(known, store, count.atMs));
    const typed = count.minutes ? undefined : this.live.view(known, store, count);
    return turnOf(ticketKey(dayNumberOf(date), number), places, nowMs, typed);
  }

  private async read(known: KnownStores, row: StoreRow, atMs: number): Promise<Places> {
    const store = { ...row, holidays: known.holidays };
    const { day } = storeTimeAt(store, atMs);
    const { days, pace: learnt } = await this.readLine(store.id, daysAround(store, day));
    const [ledger, pace] = [new Ledger(store, days), paceFrom(learnt, store.seats, known.chain.minutesPerCut)];
    const tickets = days.flatMap((each) =>
      Array.from(ledger.ticketsOn(each.day), ([number, ticket]): [string, Ticket] => [
        ticketKey(each.day, number),
        ticket,
      ]),
    );
    return placesOf(tickets, readingAt(ledger.queueOn(day), atMs, pace, store.seats));
  }
}
