import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_PROFILE } from '#domain/profile';
import { answers } from '../../db/schema/answers.ts';
import { drawResults } from '../../db/schema/draws.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { stamps, tickets } from '../../db/schema/tickets.ts';
import { users } from '../../db/schema/users.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { PROFILE } from '../../testing/routeExamples.ts';
import { answer, newBarcode, outcomeOf, scan, SCORES, visit, winVoucher } from '../../testing/visits.ts';

const KIM = 'kim@example.com';
const KIM_UID = `uid-${KIM}`;

describeApi('the account', (api) => {
  let kim: TestClient;
  beforeEach(() => void (kim = api.as(KIM)));

  describe('profile', () => {
    it('is new until something other than a push token, the defaults or a scan’s date is saved', async () => {
      expect((await kim.get('/me')).body).toEqual({ ...DEFAULT_PROFILE, id: expect.any(String), isNew: true });
      expect((await kim.put('/me', {})).body.isNew).toBe(true);
      expect((await kim.put('/me', { pushToken: 'a' })).body).toMatchObject({ pushToken: 'a', isNew: true });
      expect((await kim.put('/me', DEFAULT_PROFILE)).body.isNew).toBe(true);
      const { scannedAt } = (await scan(kim, newBarcode(api, await api.addStore()))).body;
      expect((await kim.put('/me', { ...DEFAULT_PROFILE, lastCutAt: scannedAt })).body.isNew).toBe(true);
      expect((await kim.put('/me', { reminderOn: true })).body.isNew).toBe(false);
      expect((await kim.put('/me', DEFAULT_PROFILE)).body.isNew).toBe(false);
      expect((await kim.put('/me', { pushToken: null })).body).toMatchObject({ pushToken: null, isNew: false });
    });

    it('changes only the fields that are sent', async () => {
      const { body: saved } = await kim.put('/me', PROFILE);
      expect(saved).toMatchObject(PROFILE);
      await kim.put('/me', { ageBand: null, cutIntervalDays: 14 });
      expect((await kim.get('/me')).body).toEqual({ ...saved, ageBand: null, cutIntervalDays: 14 });
      expect((await kim.put('/me', { lastCutAt: null })).body.lastCutAt).toBeNull();
      expect((await api.as('lee@example.com').get('/me')).body).toMatchObject(DEFAULT_PROFILE);
    });

    it('gives times back in UTC', async () => {
      expect((await kim.put('/me', { lastCutAt: '2026-12-01T10:00:00+09:00' })).body.lastCutAt).toBe(PROFILE.lastCutAt);
    });

    it.each([
      ['1970-01-01T00:00:00+09:00', '1969-12-31T15:00:00.000Z'],
      ['2999-12-31T23:00:00-09:00', '3000-01-01T08:00:00.000Z'],
    ])('reads and takes back %s, whose year in UTC is another', async (lastCutAt, inUtc) => {
      expect((await kim.put('/me', { lastCutAt })).status).toBe(200);
      const { body } = await kim.get('/me');
      expect(body.lastCutAt).toBe(inUtc);
      expect((await kim.put('/me', body)).body).toEqual(body);
    });

    it("ignores fields that are not the customer's to set", async () => {
      const { body: before } = await kim.get('/me');
      const sent = { id: crypto.randomUUID(), authId: 'x', isNew: false, mailbox: 'x', deletedAt: '2027-01-01' };
      expect((await kim.put('/me', sent)).body).toEqual(before);
    });

    it('names an invalid field and saves none', async () => {
      const invalid = [
        { cutIntervalDays: 13 },
        { cutIntervalDays: 121 },
        { gender: 'robot' },
        { stationLat: 91 },
        { lastCutAt: '0000-01-01T00:00:00Z' },
        { lastCutAt: '1969-06-01T00:00:00Z' },
        { lastCutAt: '9999-12-31T23:00:00-09:00' },
        { lastCutAt: '2027-02-30T00:00:00Z' },
      ];
      for (const field of invalid) {
        const { status, body } = await kim.put('/me', { nickname: 'Kim', ...field });
        expect([status, body.error.message]).toEqual([422, expect.stringContaining(Object.keys(field)[0]!)]);
      }
      expect((await kim.get('/me')).body).toMatchObject({ nickname: '', isNew: true });
    });
  });

  describe('deletion', () => {
    let store: StoreRow;
    beforeEach(async () => void (store = await api.addStore()));

    it('removes an account that signed in yesterday whole, and keeps its answers anonymous', async () => {
      kim = api.as(KIM, { auth_time: Math.floor(Date.now() / 1000) - 24 * 3600 });
      await kim.put('/me', PROFILE);
      await scan(kim, 'nonsense');
      await visit(api, store, [kim], { comment: 'Ask for Kim', forChild: true, childAgeBand: '10s' });
      const code = await winVoucher(api, store, kim);
      await scan(kim, newBarcode(api, store), 'key');
      const before = await api.db.select().from(answers).orderBy(answers.id);
      await api.db.update(answers).set({ counted: true });

      expect((await kim.delete('/me')).status).toBe(204);

      expect([...api.keys.deletedUsers]).toEqual([KIM_UID]);
      expect(await api.db.select().from(users).where(eq(users.authId, KIM_UID))).toEqual([
        {
          ...DEFAULT_PROFILE,
          id: expect.any(String),
          authId: KIM_UID,
          deletedAt: new Date(api.clock.now()),
          isNew: true,
          mailbox: null,
          refusedScans: [],
        },
      ]);
      expect([await api.db.$count(stamps), await api.db.$count(drawResults)]).toEqual([0, 0]);
      expect(outcomeOf(await api.admin.post('/operator/vouchers/check', { code }))).toBe('404 not_found');

      const midnightInTokyo = (time: Date) =>
        new Date(time.getUTCMonth() === 0 ? '2027-01-14T15:00:00Z' : '2027-02-09T15:00:00Z');
      expect(before).toHaveLength(3);
      const after = await api.db.select().from(answers).orderBy(answers.id);
      expect(after[0]!.personKey).not.toBe(before[0]!.personKey);
      expect(after).toEqual(
        before.map((row) => ({
          ...row,
          personKey: after[0]!.personKey,
          ticketId: null,
          comment: null,
          createdAt: midnightInTokyo(row.createdAt),
          counted: false,
        })),
      );
      const kept = await api.db.select().from(tickets);
      expect(kept).toHaveLength(4);
      for (const ticket of kept) {
        const blank = { userId: null, childAgeBand: null, idempotencyKey: null, scannedAt: new Date(ticket.day) };
        expect(ticket).toMatchObject(blank);
      }
    });

    it("leaves other customers' records, the draw's totals and the used barcodes", async () => {
      const lee = api.as('lee@example.com');
      const code = await winVoucher(api, store, kim);
      await api.admin.post('/operator/vouchers/redeem', { code });
      const [used, lees] = await visit(api, store, [kim, lee], { comment: 'Good' });
      const views = () => Promise.all([lee.get('/me'), lee.get('/tickets'), lee.get('/stamps')]);
      const before = (await views()).map(({ body }) => body);

      await kim.delete('/me');

      expect((await views()).map(({ body }) => body)).toEqual(before);
      expect(await api.db.select().from(answers).where(eq(answers.comment, 'Good'))).toMatchObject([
        { ticketId: lees!.id, scores: SCORES },
      ]);
      expect(outcomeOf(await scan(lee, used!.barcode))).toBe('409 ticket_used');
      expect((await api.admin.get('/operator/draws')).body.draws).toContainEqual(
        expect.objectContaining({ entrants: 1, run: expect.objectContaining({ winners: 1, redeemed: 1 }) }),
      );
    });

    it('refuses the unexpired token at once in every process, and recreates nothing', async () => {
      const elsewhere = (await api.secondProcess()).as(KIM);
      const { body: ticket } = await scan(elsewhere, newBarcode(api, store));
      await kim.delete('/me');
      const before = await api.db.select().from(users);

      const replies = await Promise.all([
        ...['/me', '/tickets', '/stamps', '/draws', '/operator/me'].map((path) => elsewhere.get(path)),
        elsewhere.put('/me', PROFILE),
        scan(elsewhere, newBarcode(api, store)),
        answer(elsewhere, ticket.id),
      ]);
      expect(new Set(replies.map(outcomeOf))).toEqual(new Set(['401 unauthenticated']));
      expect(await api.db.select().from(users)).toEqual(before);
    });

    it('can be retried when Firebase failed halfway, and when the reply was lost', async () => {
      await visit(api, store, [kim]);
      api.keys.down = true;
      expect(outcomeOf(await kim.delete('/me'))).toBe('503 unavailable');
      expect(await api.db.$count(stamps)).toBe(0);
      expect((await kim.get('/me')).status).toBe(401);

      api.keys.down = false;
      expect((await kim.delete('/me')).status).toBe(204);
      expect([...api.keys.deletedUsers]).toEqual([KIM_UID]);
      expect((await kim.delete('/me')).status).toBe(204);
    });

    it('is told to a device that asks by the user ID, and asking makes no account', async () => {
      const isDeleted = async (uid: string) =>
        (await api.anonymous.get(`/deleted-accounts?uid=${encodeURIComponent(uid)}`)).body.deleted;
      await kim.get('/me');
      expect([await isDeleted(KIM_UID), await isDeleted('nobody')]).toEqual([false, false]);
      await kim.delete('/me');
      expect([await isDeleted(KIM_UID), await isDeleted('nobody')]).toEqual([true, false]);
      expect(await api.db.$count(users, eq(users.authId, 'nobody'))).toBe(0);
    });

    it('lets the address start an empty account', async () => {
      await kim.put('/me', PROFILE);
      await visit(api, store, [kim]);
      await kim.delete('/me');
      const again = api.as(KIM, { sub: 'second-uid' });
      expect((await again.get('/me')).body).toMatchObject({ ...DEFAULT_PROFILE, isNew: true });
      expect((await again.get('/tickets')).body.tickets).toEqual([]);
    });
  });
});
