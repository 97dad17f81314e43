import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL, START_TIME } from '../../testing/fixtures.ts';
import { outcomeOf } from '../../testing/visits.ts';

const SAM = 'sam+desk@example.com';
const roleOf = (email: string) => `/operator/roles/${encodeURIComponent(email)}`;

describeApi('operators', (api) => {
  const listed = async () => (await api.admin.get('/operator/roles')).body.operators;

  it('are granted, changed and revoked by address, at once in every process, and on record', async () => {
    const store = await api.addStore();
    const sam = (await api.secondProcess()).as(SAM);
    expect((await sam.get('/operator/me')).status).toBe(403);

    await api.admin.put(roleOf(SAM.toUpperCase()), { role: 'staff', storeIds: [store.id, store.id.toUpperCase()] });
    const staff = { email: SAM, role: 'staff', storeIds: [store.id] };
    expect((await sam.get('/operator/me')).body).toEqual(staff);
    expect(await listed()).toMatchObject([{ email: ADMIN_EMAIL, role: 'admin', storeIds: [] }, staff]);

    await api.admin.put(roleOf(SAM), { role: 'admin', storeIds: [store.id] });
    expect((await sam.get('/operator/me')).body).toEqual({ email: SAM, role: 'admin', storeIds: [] });

    expect((await api.admin.delete(roleOf(SAM))).status).toBe(204);
    expect((await sam.get('/operator/me')).status).toBe(403);
    expect(outcomeOf(await api.admin.delete(roleOf(SAM)))).toBe('404 not_found');

    const summaries = [`Revoked the admin role of ${SAM}`, `Made ${SAM} an admin`, `Made ${SAM} staff of 001`];
    expect((await api.admin.get('/operator/audit')).body).toMatchObject({
      entries: summaries.map((summary) => ({ summary, subject: 'role', by: ADMIN_EMAIL, at: START_TIME })),
      next: null,
    });
  });

  it('cannot be staff of no store, or of one that does not exist', async () => {
    for (const storeIds of [[], [(await api.addStore()).id, randomUUID()]]) {
      const { status, body } = await api.admin.put(roleOf(SAM), { role: 'staff', storeIds });
      expect([status, body.error.message]).toEqual([422, expect.stringContaining('storeIds')]);
    }
    expect(await listed()).toHaveLength(1);
  });

  it('always include an admin', async () => {
    const demote = { role: 'staff', storeIds: [(await api.addStore()).id] };
    expect(outcomeOf(await api.admin.delete(roleOf(ADMIN_EMAIL)))).toBe('409 last_admin');
    expect(outcomeOf(await api.admin.put(roleOf(ADMIN_EMAIL), demote))).toBe('409 last_admin');
    expect((await api.admin.get('/operator/audit')).body.entries).toEqual([]);

    await api.admin.put(roleOf(SAM), { role: 'admin' });
    expect((await api.admin.put(roleOf(ADMIN_EMAIL), demote)).status).toBe(200);
  });

  it('keep their role when they delete their customer account and sign in again', async () => {
    await api.admin.delete('/me');
    expect((await api.admin.get('/operator/me')).status).toBe(401);
    expect((await api.as(ADMIN_EMAIL, { sub: 'second-uid' }).get('/operator/me')).body.role).toBe('admin');
  });
});
