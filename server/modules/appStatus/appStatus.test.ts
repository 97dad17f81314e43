import { expect, it } from 'vitest';
import { HOUR_MS, SECOND_MS } from '#domain/time';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { START_TIME } from '../../testing/fixtures.ts';
import { outcomeOf } from '../../testing/visits.ts';

const LEAST = { least: '1.10.0', storeUrl: 'https://apps.example.com/salon' };
const inHours = (hours: number) => new Date(Date.parse(START_TIME) + hours * HOUR_MS).toISOString();
const NOTICE = { text: { ja: '点検のお知らせ' }, startsAt: inHours(0), endsAt: inHours(2) };

async function ask(client: TestClient, route: string, platform: string, version: string) {
  const [method, url] = route.split(' ') as [string, string];
  return outcomeOf(
    await client.request(method, url, undefined, { 'x-app-platform': platform, 'x-app-version': version }),
  );
}

describeApi('the least version', (api) => {
  it('turns away only an older app of its platform, in every process, until it is removed', async () => {
    const { anonymous } = await api.secondProcess();
    expect(await ask(anonymous, 'GET /stores', 'ios', '1.9.0')).toBe('200');
    await api.admin.put('/operator/app-versions/ios', LEAST);
    api.clock.advance(SECOND_MS);

    expect(await ask(anonymous, 'GET /stores', 'ios', '1.9.0')).toBe('426 update_required');
    expect(await ask(api.as('kim@example.com'), 'GET /tickets', 'ios', '1.9.0')).toBe('426 update_required');
    expect(await ask(anonymous, 'GET /stores', 'ios', '1.10.0')).toBe('200');
    expect(await ask(anonymous, 'GET /stores', 'android', '1.9.0')).toBe('200');
    expect(await ask(anonymous, 'GET /stores', 'ios', 'unknown')).toBe('200');
    expect(outcomeOf(await anonymous.get('/stores'))).toBe('200');

    await api.admin.delete('/operator/app-versions/ios');
    expect(await ask(api.anonymous, 'GET /stores', 'ios', '1.9.0')).toBe('200');
  });

  it('leaves an old app what its charts need, word of its update, and deletion', async () => {
    await api.admin.put('/operator/app-versions/ios', LEAST);
    const kim = api.as('kim@example.com');
    for (const route of ['GET /app-status', 'GET /chain', 'GET /models', 'DELETE /me']) {
      expect(await ask(kim, route, 'ios', '1.0.0'), route).toMatch(/^20[04]$/);
    }
  });

  it('takes only a web address, which the app will open', async () => {
    const reply = await api.admin.put('/operator/app-versions/ios', { ...LEAST, storeUrl: 'javascript:alert(1)' });
    expect(outcomeOf(reply)).toBe('422 invalid_input');
  });
});

describeApi('the notice', (api) => {
  const shown = async () => (await api.anonymous.get('/app-status')).body.notice;

  it('gets a new version only when it changes, and each change is on record', async () => {
    await api.admin.put('/operator/notice', NOTICE);
    const first = await shown();
    expect(first).toMatchObject(NOTICE);
    await api.admin.put('/operator/notice', { ...NOTICE, text: { ...NOTICE.text, en: ' ' } });
    expect(await shown()).toEqual(first);
    await api.admin.put('/operator/notice', { ...NOTICE, endsAt: inHours(3), version: first.version });
    expect((await shown()).version).not.toBe(first.version);
    await api.admin.delete('/operator/notice');
    expect(await shown()).toBeNull();

    expect((await api.admin.get('/operator/audit')).body.entries).toMatchObject([
      { event: { code: 'notice_removed' } },
      { changes: [{ field: 'endsAt', from: inHours(2), to: inHours(3) }] },
      { event: { code: 'notice_set' } },
    ]);
  });

  it.each([
    ['ends before it starts', { startsAt: inHours(3) }],
    ['is already over', { startsAt: inHours(-3), endsAt: inHours(-1) }],
    ['says nothing', { text: { en: ' ' } }],
  ])('is refused when it %s', async (_, fields) => {
    expect(outcomeOf(await api.admin.put('/operator/notice', { ...NOTICE, ...fields }))).toBe('422 invalid_input');
  });
});
