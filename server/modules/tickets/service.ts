import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import type { AnswerInput, AnswerReply, ScanInput, Ticket, TicketList, Turn, TurnList } from '#domain/api/tickets';
import { parseBarcode, type Barcode } from '#domain/barcode';
import {
  REFUSED_SCAN_LIMIT,
  SURVEY_OPENS_AFTER_MS,
  surveyWindow,
  TICKETS_PER_DAY,
  ticketStateAt,
} from '#domain/ticketState';
import type { Context } from '../../context.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../refusals.ts';
import { monthIn, wallClockIn } from '../../zones.ts';
import { enterDraw } from '../draws/service.ts';
import { FeedService } from '../feed/service.ts';
import { TURN_LASTS_MS, Turns } from '../feed/turns.service.ts';
import { lockMailbox } from '../me/service.ts';
import { StoreDirectory } from '../stores/directory.ts';
import * as queries from './queries.ts';
import type { ScannedTicket, TicketRecord } from './queries.ts';

type Scan = Pick<queries.NewTicket, 'childAgeBand' | 'idempotencyKey' | 'scannedAt'>;

const numberIn = (barcode: string): string => barcode.slice(barcode.lastIndexOf('-') + 1);

function ticketAt(record: TicketRecord, nowMs: number): Omit<Ticket, 'turn'> {
  const { id, storeId, storeName, storeTranslations, barcode, verified, childAgeBand, scannedMs } = record;
  const window = surveyWindow(scannedMs);
  return {
    id,
    storeId,
    storeName,
    storeTranslations,
    barcode,
    verified,
    childAgeBand,
    date: record.day,
    number: numberIn(barcode),
    forChild: childAgeBand !== null,
    state: record.answered ? 'answered' : ticketStateAt(window, nowMs),
    scannedAt: new Date(scannedMs).toISOString(),
    opensAt: window.opensAt,
    expiresAt: window.expiresAt,
    stampMonth: monthIn(record.timeZone, scannedMs + SURVEY_OPENS_AFTER_MS),
  };
}

/** Another process's clock may run ahead and the demo's may be set back, so the hour reaches both ways. */
function isLockedOut({ refusedScans }: UserRow, nowMs: number): boolean {
  const { count, windowMs } = REFUSED_SCAN_LIMIT;
  return refusedScans.filter((refused) => Math.abs(refused.getTime() - nowMs) < windowMs).length >= count;
}

export class TicketService {
  private readonly ticketsOf: (userId: string) => Promise<TicketRecord[]>;
  private readonly recentTicketsOf: (userId: string) => Promise<ScannedTicket[]>;
  private readonly directory: StoreDirectory;
  private readonly feed: FeedService;
  private readonly turns: Turns;

  constructor(private readonly context: Context) {
    this.ticketsOf = queries.ticketReader(context.db);
    this.recentTicketsOf = queries.recentTicketReader(context.db, () => context.clock.now() - TURN_LASTS_MS);
    this.directory = context.use(StoreDirectory);
    this.feed = context.use(FeedService);
    this.turns = context.use(Turns);
  }

  async list(user: UserRow): Promise<TicketList> {
    const records = await this.ticketsOf(user.id);
    return { tickets: await Promise.all(records.map((record) => this.withTurn(record))) };
  }

  async listTurns(user: UserRow): Promise<TurnList> {
    const turns: TurnList['turns'] = [];
    for (const ticket of await this.recentTicketsOf(user.id)) {
      const turn = await this.turnOf(ticket);
      if (turn) turns.push({ ticketId: ticket.id, turn });
    }
    return { turns };
  }

  async scan(user: UserRow, input: ScanInput, idempotencyKey: string | null): Promise<Ticket> {
    const { db, clock } = this.context;
    const now = clock.now();
    const barcode = parseBarcode(input.barcode);
    const childAgeBand = (input.forChild && input.childAgeBand) || null;
    const outcome = await this.record(user, barcode, { childAgeBand, idempotencyKey, scannedAt: new Date(now) });
    if (!(outcome instanceof Refusal)) return this.withTurn(outcome);

    // A retry gets its ticket whatever would refuse a new scan, such as midnight having passed.
    const earlier = idempotencyKey ? await this.ticketsOf(user.id) : [];
    const first = earlier.find((ticket) => ticket.idempotencyKey === idempotencyKey);
    if (first) {
      const added = await this.withTurn(first);
      if (added.barcode === barcode?.canonical && added.childAgeBand === childAgeBand) return added;
      throw new Refusal('key_reused', { ticketId: added.id, ...pick(added, 'barcode', 'forChild', 'childAgeBand') });
    }

    const counted = await queries.countRefusal(db, user.id, new Date(now));
    if (counted === undefined) throw new Refusal('unauthenticated');
    throw counted ? outcome : new Refusal('too_many_refusals');
  }

  async answer(user: UserRow, ticketId: string, input: AnswerInput): Promise<AnswerReply> {
    const { db, clock } = this.context;
    const ticket = (await this.ticketsOf(user.id)).find(({ id }) => id === ticketId.toLowerCase());
    if (!ticket) throw new Refusal('not_found', { what: 'ticket' });
    const now = clock.now();
    const { state } = ticketAt(ticket, now);
    if (state === 'waiting') throw new Refusal('not_open_yet');
    if (state === 'expired') throw new Refusal('ticket_expired');

    const given = { scores: input.scores, comment: input.comment || null };
    const respondent = ticket.childAgeBand
      ? ({ gender: 'unstated', ageBand: ticket.childAgeBand, style: 'other' } as const)
      : { gender: user.gender, ageBand: user.ageBand, style: user.preferredStyle };
    const answer = { ...given, ...respondent, userId: user.id, ticketId, storeId: ticket.storeId };
    const { id, month } = await db.transaction(async (tx) => {
      await lockMailbox(tx, user.mailbox);
      const month = await enterDraw(tx, monthIn(ticket.timeZone, now));
      return { month, id: await queries.insertAnswer(tx, { ...answer, month, createdAt: new Date(now) }) };
    });
    if (id) return { stamp: { id, month } };

    const first = await queries.answerTo(db, ticketId);
    if (!first) throw new Refusal('unauthenticated');
    const { scores, comment, ...stamp } = first;
    throw new Refusal('already_answered', { ...stamp, sameAnswers: isEqual({ scores, comment }, given) });
  }

  private async withTurn(record: TicketRecord): Promise<Ticket> {
    return Object.assign(ticketAt(record, this.context.clock.now()), { turn: await this.turnOf(record) });
  }

  private turnOf({ storeId, day, barcode, scannedMs }: ScannedTicket): Promise<Turn | null> {
    return this.turns.of({ storeId, date: day, number: numberIn(barcode) }, scannedMs);
  }

  private async record(user: UserRow, barcode: Barcode | null, scan: Scan): Promise<TicketRecord | Refusal> {
    const { db } = this.context;
    const now = scan.scannedAt.getTime();
    if (isLockedOut(user, now)) return new Refusal('too_many_refusals');
    if (!barcode) return new Refusal('bad_barcode');
    const store = (await this.directory.get()).byCode.get(barcode.storeCode);
    if (!store) return new Refusal('unknown_store');
    if (!store.active) return new Refusal('inactive_store');
    if (barcode.date !== wallClockIn(store.timeZone, now).date) return new Refusal('not_today');
    const standing = await this.feed.checkTicket(store.id, barcode);
    if (standing === 'unknown') return new Refusal('unknown_ticket');

    const { id: storeId, name: storeName, translations: storeTranslations, timeZone } = store;
    const verified = standing === 'genuine';
    const ticket = { ...scan, userId: user.id, storeId, barcode: barcode.canonical, day: barcode.date, verified };
    const id = await queries.insertTicket(db, ticket);
    if (id) return { ...ticket, id, scannedMs: now, storeName, storeTranslations, timeZone, answered: false };
    if (await queries.isUsed(db, barcode.canonical)) return new Refusal('ticket_used');
    return new Refusal('daily_limit', { limit: TICKETS_PER_DAY });
  }
}
