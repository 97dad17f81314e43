import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import { connectableStore } from '../../testing/connectedStore.ts';
import { describeOnPostgres } from '../../testing/describeApi.ts';
import { outcomeOf, runDraw, setPrizes, visit } from '../../testing/visits.ts';

const TOKEN = 'a-token-of-thirty-two-characters';

describeOnPostgres(
  'metrics',
  (api) => {
    async function scrape(): Promise<string> {
      api.clock.advance(SECOND_MS);
      return (await api.withToken(TOKEN).get('/metrics')).body;
    }
    const lines = async () => (await scrape()).split('\n');

    it('are given only for the token, and not at all where none is set', async () => {
      for (const caller of [api.anonymous, api.admin, api.withToken(`${TOKEN}s`)])
        expect(outcomeOf(await caller.get('/metrics'))).toBe('401 unauthenticated');
      expect((await api.withToken(TOKEN).get('/metrics')).headers['content-type']).toMatch(/^text\/plain/);
      const byDefault = await api.secondProcess({});
      expect(outcomeOf(await byDefault.withToken(TOKEN).get('/metrics'))).toBe('404 not_found');
    });

    it('count requests by their route, and hold nothing of who asked or about what', async () => {
      const store = await api.addStore({ name: 'Dogenzaka' });
      const [ticket] = await visit(api, store, [api.as('ann@example.com')]);
      await api.anonymous.get(`/stores/${store.id}/live`);
      await api.anonymous.get('/operator/roles/ann@example.com');
      await api.anonymous.delete('/operator/roles/ann@example.com');
      expect(await lines()).toEqual(
        expect.arrayContaining([
          'salon_requests_total{route="POST /tickets/:id/answers",status="201"} 1',
          'salon_requests_total{route="GET (no route)",status="404"} 1',
          'salon_requests_total{route="DELETE /operator/roles/:email",status="401"} 1',
          'salon_request_seconds_count{route="GET /stores/:id/live"} 1',
          'salon_database_waiting 0',
          'salon_ready 1',
        ]),
      );
      const text = await scrape();
      for (const secret of ['example.com', 'Dogenzaka', store.id, ticket!.id, ticket!.barcode])
        expect(text).not.toContain(secret);
    });

    it('count rejected events, and the machines that are silent or wrong while their store is open', async () => {
      const [good, wrong, silent] = [
        await connectableStore(api),
        await connectableStore(api),
        await connectableStore(api),
      ];
      for (const { send, events } of [good, wrong, silent]) await send(events('issued', [1]));
      await good.after(16);
      await wrong.send(wrong.events('issued', [2, 3, 4], -20));
      const machines = async () => (await lines()).filter((line) => /^salon_machines.* [^0]/.test(line));
      expect(await machines()).toEqual(
        ['working', 'silent', 'clock'].map((state) => `salon_machines{state="${state}"} 1`),
      );
      expect(await lines()).toContain('salon_feed_rejected_total{code="too_early"} 3');

      api.clock.advance(10 * 60 * MINUTE_MS);
      expect(await machines()).toEqual([]);
    });

    it('count a draw as overdue from the end of its month until it has run', async () => {
      await visit(api, await api.addStore(), [api.as('ann@example.com')]);
      expect(await lines()).toContain('salon_draws_overdue 0');
      api.clock.set('2027-02-01T03:00:00Z');
      expect(await lines()).toContain('salon_draws_overdue 1');
      await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 1 }]);
      await runDraw(api, '2027-01');
      expect(await lines()).toContain('salon_draws_overdue 0');
    });

    it('still answer when the database cannot, and then say nothing of the chain', async () => {
      await api.db.execute(sql`alter schema public rename to gone; alter schema drizzle rename to gone_too`);
      onTestFinished(async () => {
        await api.db.execute(sql`alter schema gone rename to public; alter schema gone_too rename to drizzle`);
      });
      const scraped = await lines();
      expect(scraped).toEqual(expect.arrayContaining(['salon_ready 0', 'salon_draws_overdue Nan']));
      expect(scraped.filter((line) => line.startsWith('salon_machines'))).toEqual([]);
    });

    it('include each one that the alerts and the on-call page name', async () => {
      const written = ['monitoring/alerts.yml', 'docs/on-call.md'].map((file) => readFileSync(file, 'utf8')).join();
      await scrape();
      const text = await scrape();
      for (const [name] of written.matchAll(/\b(salon|nodejs)_\w+/g))
        expect(text).toMatch(new RegExp(`^${name}\\b`, 'm'));
    });
  },
  { metricsToken: TOKEN },
);
