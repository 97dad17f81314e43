import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';
import { randomUUID } from 'node:crypto';
import type { Profile, ProfileUpdate } from '#domain/api/me';
import { DEFAULT_PROFILE } from '#domain/profile';
import { SATISFACTION_WINDOW_MS } from '#domain/satisfaction';
import { HOUR_MS, MINUTE_MS, wallClockAt } from '#domain/time';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../refusals.ts';
import { mailboxOf } from './mailbox.ts';
import * as queries from './queries.ts';

export const FORGET_EVERY_MS = MINUTE_MS;
/** From a date's midnight in UTC until it is over in every zone. */
const DAY_ANYWHERE_MS = 36 * HOUR_MS;

/** The route's schema leaves out the columns that are not part of a profile. */
export const profileOf = (user: UserRow): Profile => ({ ...user, lastCutAt: user.lastCutAt?.toISOString() ?? null });

/** Answers, deletions and changes of address take turns within one mailbox, and hold up nobody else. */
export const lockMailbox = (tx: Database, mailbox: string | null): Promise<void> =>
  lockUntilCommit(tx, `mailbox ${mailbox}`);

/** Asks the database on every request, so that a deletion holds at once in every process. */
export class AccountService {
  private readonly byAuthId: (authId: string) => Promise<UserRow[]>;

  constructor(private readonly context: Context) {
    this.byAuthId = queries.usersByAuthId(context.db);
  }

  /** The account's row, created on first sight. When its mailbox is not the one stored, its answers follow. */
  async findOrCreate(authId: string, email: string): Promise<UserRow> {
    const { db, clock } = this.context;
    const mailbox = mailboxOf(email);
    const [known] = await this.byAuthId(authId);
    if (known?.deletedAt || known?.mailbox === mailbox) return known;
    if (!known) await queries.insertUser(db, authId, mailbox);
    else {
      await db.transaction(async (tx) => {
        await lockMailbox(tx, mailbox);
        await queries.updateUser(tx, known.id, { mailbox });
        await queries.rekeyAnswers(tx, known.id, mailbox, new Date(clock.now()));
      });
    }
    return (await this.byAuthId(authId))[0]!;
  }

  async isDeleted(authId: string): Promise<boolean> {
    return Boolean((await this.byAuthId(authId))[0]?.deletedAt);
  }

  async update(user: UserRow, update: ProfileUpdate): Promise<Profile> {
    const before = profileOf(user);
    const fields = Object.keys(update) as (keyof ProfileUpdate)[];
    if (fields.length === 0) return before;

    // Phones send a push token, untouched defaults and a scan's date unasked. Another device's settings beat those.
    const isChosen = (field: keyof ProfileUpdate): boolean =>
      field !== 'pushToken' && update[field] !== DEFAULT_PROFILE[field] && update[field] !== before[field];
    const { lastCutAt } = update;
    const saved = await queries.updateUser(this.context.db, user.id, {
      ...update,
      lastCutAt: typeof lastCutAt === 'string' ? new Date(lastCutAt) : lastCutAt,
      isNew: fields.some(isChosen) ? false : undefined,
    });
    if (!saved) throw new Refusal('unauthenticated');
    return profileOf(saved);
  }

  /** Our data goes first, so that the customer still has a sign-in to retry with if Firebase then fails. */
  async delete(user: UserRow): Promise<void> {
    const { db, clock, identity } = this.context;
    await db.transaction(async (tx) => {
      await lockMailbox(tx, user.mailbox ?? user.id);
      const locked = await queries.lockUser(tx, user.id);
      if (locked.deletedAt) return;
      await this.anonymiseAnswers(tx, locked, clock.now());
      await queries.eraseUser(tx, user.id, new Date(clock.now()));
    });
    await identity.deleteUser(user.authId);
  }

  /** Takes what would lapse before the next run too, so that nothing is kept for longer than promised. */
  forgetMarks(): Promise<void> {
    const { db, clock } = this.context;
    const lastDay = wallClockAt(clock.now() - DAY_ANYWHERE_MS, 0).date;
    return queries.forgetMarks(db, new Date(clock.now() + 2 * FORGET_EVERY_MS), lastDay);
  }

  private async anonymiseAnswers(tx: Database, user: UserRow, nowMs: number): Promise<void> {
    const randomKeyFor = memoize((_personKey: string) => randomUUID());
    let stillCounts = false;
    for (const { id, personKey, isPerson, createdAt, timeZone } of await queries.answersOf(tx, user)) {
      const day = moment.tz(createdAt, timeZone).startOf('day').toDate();
      await queries.anonymiseAnswer(tx, id, isPerson ? randomKeyFor(personKey) : null, day);
      stillCounts ||= isPerson && day.getTime() > nowMs - SATISFACTION_WINDOW_MS;
    }
    if (stillCounts) await queries.noteDeparture(tx, user.mailbox!, new Date(nowMs + SATISFACTION_WINDOW_MS));
  }
}
