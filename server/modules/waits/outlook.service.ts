import type { Outlook } from '#domain/api/waits';
import { openSlotsOnDate, type Holidays } from '#domain/openHours';
import { encodeShort, type Encoded } from '../../cache/encoded.ts';
import { keepingLatest } from '../../cache/versions.ts';
import type { Context } from '../../context.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { dateOfDay, minuteAt, SLOTS_PER_DAY } from '../../storeTime.ts';
import { activeStore } from '../stores/directory.ts';
import { inWorker } from '../worker/pool.ts';
import { CountMemo } from './countMemo.ts';
import { HistoryService, type ChainNow, type StoreNow } from './history.service.ts';
import type { Count } from './live.queries.ts';
import { LiveService } from './live.service.ts';
import { foresee, linesAfter, type Line, type OutlookModel } from './rules/outlook.ts';
import { timeOfSlot, withTime } from './rules/slots.ts';

const STORES_KEPT = 10_000;

const replyOf = (slots: Outlook['slots']): Encoded => encodeShort(JSON.stringify({ slots }));
const EMPTY = replyOf([]);

/** Counts of one minute are of one half hour, and turn stale in one minute. */
const giveTheSame = (a: Count, b: Count): boolean => a.waiting === b.waiting && minuteAt(a.atMs) === minuteAt(b.atMs);

export class OutlookService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  private readonly modelOf: (now: StoreNow) => Promise<OutlookModel>;
  private readonly lines = keepingLatest<Line[]>(STORES_KEPT);
  private readonly replies: CountMemo<Encoded>;

  constructor({ use, clock }: Context) {
    this.history = use(HistoryService);
    this.live = use(LiveService);
    this.replies = new CountMemo(clock, this.live.board, giveTheSame);
    // A fit shares time with the feed, but many fits at once would each take a share.
    const inTurn = oneAtATime();
    this.modelOf = this.history.fromPastDays(STORES_KEPT, (history, { day }) =>
      inTurn(() => inWorker('fitOutlook', { history, today: day })),
    );
  }

  /** An `Outlook`, as it is sent. */
  async at(storeId: string): Promise<Encoded> {
    const chain = await this.history.chainNow();
    return this.replies.find(chain.version, storeId) ?? this.build(chain, storeId);
  }

  private async build(chain: ChainNow, storeId: string): Promise<Encoded> {
    const { known, counts } = chain;
    const store = activeStore(known, storeId);
    const count = counts.get(store.id);
    if (!count || count.atMs < this.live.currentFromMs(known, store)) return EMPTY;
    const now = this.history.storeNow(chain, store);
    const version = [...now.version, ...now.todayVersion, known.revision];
    const lines = await this.lines(store.id, version, () => this.openLines(now, known.holidays));
    return this.replies.keep(
      chain.version,
      count,
      replyOf(lines.map((line) => withTime(foresee(line, count.waiting)))),
    );
  }

  /** For the half hours ahead in which the store is open. */
  private async openLines(now: StoreNow, holidays: Holidays): Promise<Line[]> {
    const times = [now.day, now.day + 1].map((day) => openSlotsOnDate(now.store.openHours, dateOfDay(day), holidays));
    const today = await this.history.today(now);
    return linesAfter(await this.modelOf(now), today, now.slot).filter(({ slot }) =>
      times[Math.floor(slot / SLOTS_PER_DAY)]!.includes(timeOfSlot(slot)),
    );
  }
}
