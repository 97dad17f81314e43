import { hash } from 'node:crypto';
import { expect, inject, it } from 'vitest';
import { MINUTE_MS } from '#domain/time';
import { apiOn, readRelease, restoreToPostgres } from '../../testing/restoredRelease.ts';
import { outcomeOf, scan } from '../../testing/visits.ts';

const postgresUrl = inject('postgresUrl');
const account = (name: string) => `auth_id = 'uid-${name}@example.com'`;
const keyOf = (address: string) => hash('sha256', address, 'base64url');

/** Beside a deleted account, the dump has five that answered in January. This leaves them as 1.0.0 could. */
const MISHAPS = `
  set search_path = public;
  update users set entrant_key = '${keyOf('ann@example.com')}' where ${account('bob')};
  update users set entrant_key = '${keyOf('cy@gmail.com')}' where ${account('cy')};
  update users set entrant_key = '${keyOf('c.y@gmail.com')}' where ${account('dee')};
  update users set is_new = false, push_token = 'token' where deleted_at is null;
  update users set last_cut_at = '1970-01-01T00:00:00+09:00' where ${account('eve')};
  update tickets set idempotency_key = 'key' where user_id = (select id from users where ${account('ann')});
  delete from draw_results where user_id = (select id from users where ${account('eve')});`;

it.skipIf(!postgresUrl)('mends the accounts, answers and stamps that 1.0.0 left', async () => {
  const api = await apiOn(await restoreToPostgres(readRelease('1.0.0.sql') + MISHAPS), '2027-02-01T05:00:00Z');
  const as = (name: string, email = `${name}@example.com`) => api.as(email, { sub: `uid-${name}@example.com` });
  const [ann, bob, dee, eve] = [as('ann'), as('bob', 'ann+bob@example.com'), as('dee', 'c.y@gmail.com'), as('eve')];
  const face = async () => (await api.anonymous.get('/satisfaction')).body.stores[0].face;

  // Six accounts are five people at once, and four when the dotted address is next seen.
  expect(await face()).toBe('smile');
  expect((await dee.get('/me')).body.isNew).toBe(true);
  api.clock.advance(MINUTE_MS);
  expect(await face()).toBe('notEnough');

  expect((await ann.get('/me')).body.isNew).toBe(false);
  expect((await eve.get('/me')).body).toMatchObject({ isNew: false, lastCutAt: '1969-12-31T15:00:00.000Z' });
  expect(outcomeOf(await scan(bob, '001-20270201-900'))).toBe('429 daily_limit');
  expect((await scan(ann, '001-20270201-900', 'key')).body.error.values.barcode).toBe('001-20270201-13');
  expect((await eve.get('/stamps')).body.stamps).toMatchObject([{ month: '2027-02' }, { month: '2027-02' }]);
  expect((await api.admin.get('/operator/draws')).body.draws.at(-1)).toMatchObject({ unverifiedEntrants: 6 });
});
