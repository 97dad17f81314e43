import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMonths } from '#domain/draw';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { answers } from '../../db/schema/answers.ts';
import { stamps } from '../../db/schema/tickets.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { answer, outcomeOf, runDraw, scan, setPrizes } from '../../testing/visits.ts';

const STORES = [
  { code: 'TYO', timeZone: 'Asia/Tokyo' },
  { code: 'LAX', timeZone: 'America/Los_Angeles' },
];
/** The first two are one entrant. */
const EMAILS = ['ann@example.com', 'Ann+2@example.com', 'bob@example.com', 'cy@example.com'];
const PRIZES = 2;

// The model does its own calendar arithmetic, with Intl, so that it shares no mistake with the server.
const dateAt = (store: number, atMs: number): string =>
  new Date(atMs).toLocaleDateString('sv', { timeZone: STORES[store]!.timeZone });
const monthAt = (store: number, atMs: number): string => dateAt(store, atMs).slice(0, 7);

interface Account {
  client: TestClient;
  entrant: string;
  tickets: { id: string; store: number; date: string; scannedAt: number; stampMonth?: string }[];
  /** Results as first seen, by month. */
  seen: Map<string, { outcome: string }>;
}

const monthsOf = ({ tickets }: Account): string[] => [
  ...new Set(tickets.flatMap(({ stampMonth }) => stampMonth ?? [])),
];

/** Acts on the real API and on a plain model of the rules, and expects the same of both. */
class World {
  readonly accounts: Account[];
  private readonly usedBarcodes = new Set<string>();
  /** By mailbox and day. A deletion takes none away. */
  private readonly scans: string[] = [];
  private readonly drawnMonths = new Set<string>();
  private readonly winners = new Map<string, string[]>();
  private answered = 0;
  private signUps = 0;

  constructor(
    private readonly api: TestApi,
    private readonly happened: Set<string>,
  ) {
    this.accounts = EMAILS.map((email) => this.signUp(email));
  }

  private get now(): number {
    return this.api.clock.now();
  }

  private signUp(email: string): Account {
    const client = this.api.as(email, { sub: `uid-${++this.signUps}` });
    return { client, entrant: email.toLowerCase().replace('+2', ''), tickets: [], seen: new Map() };
  }

  private agree(action: string, actual: string, expected: string): void {
    expect(actual, action).toBe(expected);
    this.happened.add(`${action} ${actual}`);
  }

  async scan(who: number, store: number, number: number, daysOff: number): Promise<void> {
    const account = this.accounts[who]!;
    const date = dateAt(store, this.now + daysOff * DAY_MS);
    const barcode = `${STORES[store]!.code}-${date.replaceAll('-', '')}-${number}`;
    let expected = '201';
    if (this.scans.filter((scan) => scan === `${account.entrant} ${date}`).length === 3) expected = '429 daily_limit';
    if (this.usedBarcodes.has(barcode)) expected = '409 ticket_used';
    if (date !== dateAt(store, this.now)) expected = '422 not_today';

    const reply = await scan(account.client, barcode);
    this.agree('scan', outcomeOf(reply), expected);
    if (reply.status !== 201) return;
    this.usedBarcodes.add(barcode);
    this.scans.push(`${account.entrant} ${date}`);
    account.tickets.push({ id: reply.body.id, store, date, scannedAt: this.now });
  }

  async answer(who: number, owner: number, fromLast: number): Promise<void> {
    const ticket = this.accounts[owner]!.tickets.at(-1 - fromLast);
    if (!ticket) return;
    const refusals = {
      open: '201',
      waiting: '409 not_open_yet',
      expired: '409 ticket_expired',
      answered: '409 already_answered',
    };
    const reply = await answer(this.accounts[who]!.client, ticket.id);
    this.agree('answer', outcomeOf(reply), who === owner ? refusals[this.stateOf(ticket)] : '404 not_found');
    if (reply.status !== 201) return;
    ticket.stampMonth = monthAt(ticket.store, this.now);
    while (this.drawnMonths.has(ticket.stampMonth)) ticket.stampMonth = addMonths(ticket.stampMonth, 1);
    this.answered += 1;
  }

  async visit(who: number, store: number, number: number): Promise<void> {
    await this.scan(who, store, number, 0);
    this.moveClock(HOUR_MS);
    await this.answer(who, who, 0);
  }

  moveClock(ms: number): void {
    this.api.clock.set(this.now + ms);
  }

  async draw(daysAgo: number): Promise<void> {
    const month = monthAt(0, this.now - daysAgo * DAY_MS);
    if (this.drawnMonths.has(month)) {
      return this.agree('draw', outcomeOf(await runDraw(this.api, month)), '409 draw_already_run');
    }
    await setPrizes(this.api, month, [{ name: 'Free cut', count: PRIZES }]);
    const reply = await runDraw(this.api, month);
    const ended = STORES.every((_, store) => monthAt(store, this.now) > month);
    this.agree('draw', outcomeOf(reply), ended ? '200' : '422 month_not_over');
    if (!ended) return;
    const entered = this.accounts.filter((account) => monthsOf(account).includes(month));
    const entrants = new Set(entered.map(({ entrant }) => entrant)).size;
    expect(reply.body).toEqual({ entrants, winners: Math.min(entrants, PRIZES) });
    this.drawnMonths.add(month);
  }

  async deleteAccount(who: number): Promise<void> {
    const { client } = this.accounts[who]!;
    this.agree('delete', outcomeOf(await client.delete('/me')), '204');
    expect((await client.get('/tickets')).status).toBe(401);
    this.accounts[who] = this.signUp(EMAILS[who]!);
  }

  private stateOf({ scannedAt, stampMonth }: Account['tickets'][number]) {
    const age = this.now - scannedAt;
    return stampMonth ? 'answered' : age < HOUR_MS ? 'waiting' : age < 7 * DAY_MS ? 'open' : 'expired';
  }

  /** Everyone sees exactly their own tickets, one stamp for each answered one, and no outcome early. */
  async checkInvariants(): Promise<void> {
    await Promise.all(this.accounts.map((account) => this.checkViewOf(account)));
    const stamped = this.accounts.flatMap(({ tickets }) => tickets.filter(({ stampMonth }) => stampMonth));
    expect([await this.api.db.$count(stamps), await this.api.db.$count(answers)]).toEqual([
      stamped.length,
      this.answered,
    ]);
  }

  private async checkViewOf(account: Account): Promise<void> {
    const [{ tickets }, { stamps, currentMonth }, { draws }] = await Promise.all(
      ['/tickets', '/stamps', '/draws'].map(async (path) => (await account.client.get(path)).body),
    );
    expect(tickets.map(({ id, state }: any) => `${id} ${state}`).sort()).toEqual(
      account.tickets.map((ticket) => `${ticket.id} ${this.stateOf(ticket)}`).sort(),
    );
    expect(stamps.map(({ month }: any) => month).sort()).toEqual(
      account.tickets.flatMap(({ stampMonth }) => stampMonth ?? []).sort(),
    );

    const months = monthsOf(account).sort().reverse();
    expect(draws.map(({ month }: any) => month)).toEqual(
      months.filter((month) => month < currentMonth || this.drawnMonths.has(month)),
    );
    for (const result of draws) {
      const { month, outcome, prize, voucherCode } = result;
      const revealed = this.drawnMonths.has(month) && months[0]! > month;
      expect(outcome !== 'pending', `${month} is revealed`).toBe(revealed);
      expect([prize !== null, voucherCode !== null]).toEqual([outcome === 'won', outcome === 'won']);
      this.happened.add(revealed ? 'revealed' : this.drawnMonths.has(month) ? 'drawn and hidden' : 'not drawn');
      if (revealed) this.noteResult(account, month, { outcome, voucherCode });
    }
  }

  private noteResult(account: Account, month: string, result: { outcome: string; voucherCode: string | null }): void {
    if (account.seen.has(month)) return expect(result).toEqual(account.seen.get(month));
    account.seen.set(month, result);
    if (result.outcome !== 'won') return;
    const earlier = this.winners.get(month) ?? [];
    expect(earlier).not.toContain(account.entrant);
    expect(earlier.length).toBeLessThan(PRIZES);
    this.winners.set(month, [...earlier, account.entrant]);
  }
}

type Action = 'scan' | 'answer' | 'visit' | 'moveClock' | 'draw' | 'deleteAccount';

const who = fc.nat(EMAILS.length - 1);
const store = fc.nat(STORES.length - 1);
const number = fc.nat(5);
const action = (weight: number, name: Action, ...inputs: fc.Arbitrary<number>[]) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...inputs),
});
const CLOCK_MOVES = [
  59 * MINUTE_MS,
  HOUR_MS,
  7 * DAY_MS - 1,
  7 * DAY_MS,
  16.5 * DAY_MS,
  31 * DAY_MS,
  -HOUR_MS,
  -31 * DAY_MS,
];

const story = fc.array(
  fc.oneof(
    action(8, 'visit', who, store, number),
    action(8, 'scan', fc.constantFrom(0, 0, 2), store, number, fc.constantFrom(0, 0, 0, 0, 0, -1, 1)),
    action(4, 'answer', fc.constantFrom(0, 0, 2), fc.constantFrom(0, 0, 2), fc.nat(3)),
    action(4, 'moveClock', fc.constantFrom(...CLOCK_MOVES)),
    action(3, 'draw', fc.constantFrom(0, 20, 31, 62)),
    action(1, 'deleteAccount', who),
  ),
  { maxLength: 70, size: 'max' },
);

describeApi('random scans, answers, clock moves, draws and deletions', (api) => {
  it('agree with a model of the rules', { timeout: 240_000 }, async () => {
    const happened = new Set<string>();
    const tell = fc.asyncProperty(story, async (steps) => {
      await api.reset();
      for (const fields of STORES) await api.addStore(fields);
      const world = new World(api, happened);
      for (const [name, ...inputs] of steps) {
        await (world[name] as (...inputs: number[]) => unknown)(...inputs);
        await world.checkInvariants();
      }
    });
    await fc.assert(tell, { seed: 3, numRuns: 25, interruptAfterTimeLimit: 200_000, markInterruptAsFailure: true });

    // The stories must have reached every rule, or their agreement would show little.
    expect([...happened]).toEqual(
      expect.arrayContaining([
        ...['201', '409 ticket_used', '422 not_today', '429 daily_limit'].map((outcome) => `scan ${outcome}`),
        ...['201', '404 not_found', '409 already_answered', '409 not_open_yet', '409 ticket_expired'].map(
          (outcome) => `answer ${outcome}`,
        ),
        ...['200', '409 draw_already_run', '422 month_not_over'].map((outcome) => `draw ${outcome}`),
        ...['not drawn', 'drawn and hidden', 'revealed', 'delete 204'],
      ]),
    );
  });
});
