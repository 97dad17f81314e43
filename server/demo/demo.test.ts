import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { BUILT_SERVER, createStore, runCommand, startDemo, type DemoOptions } from '../../test/demo/index.ts';

function newFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'salon-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function start(options: DemoOptions) {
  const demo = await startDemo({ script: BUILT_SERVER, ...options });
  onTestFinished(() => demo.stop('SIGKILL'));
  return demo;
}

describe('the demo', { timeout: 120_000 }, () => {
  it.each(['SIGTERM', 'SIGKILL'] as const)('keeps its data, accounts and clock after %s', async (signal) => {
    const data = newFolder();
    const first = await start({ data });
    await first.setClock('2031-05-05T00:00:00Z');
    await createStore(first, { name: 'Ebisu' });
    const token = await first.signIn('kim@example.com');
    await first.call('PUT', '/me', { token, body: { nickname: 'Kim' } });
    await first.stop(signal);

    const second = await start({ data });
    expect((await second.call('GET', '/stores')).stores).toMatchObject([{ name: 'Ebisu' }]);
    expect((await second.now()).toISOString()).toMatch(/^2031-05-05T00:0/);
    for (const kim of [token, await second.signIn('Kim@example.com')]) {
      expect(await second.call('GET', '/me', { token: kim })).toMatchObject({ nickname: 'Kim' });
    }
  });

  it('runs from the build, with the bundled Auth emulator', async () => {
    const demo = await start({});
    const token = await demo.signIn('kim@example.com');
    expect((await demo.request('DELETE', '/me', { token })).status).toBe(204);
  });

  it('refuses a port or folder that is in use, and runs beside another on its own', async () => {
    const data = newFolder();
    const first = await start({ data });
    await createStore(first);
    const { port } = new URL(first.url);

    const samePort = runCommand(['demo', '--port', port, '--data', newFolder()], { script: BUILT_SERVER });
    expect(await samePort.ended).toBe(1);
    expect(samePort.output()).toMatch(new RegExp(`^Port ${port} is already in use.*--port\\.\n$`));
    await expect(start({ data })).rejects.toThrow(`The data folder ${data} is in use by another demo`);

    const beside = runCommand(['demo', '--port', '0', '--data', join(newFolder(), 'not yet made'), '--empty']);
    const [, url] = await beside.waitFor(/(http:\S+)\/app\//);
    expect(await (await fetch(`${url}/stores`)).json()).toEqual({ stores: [], holidays: [] });
    expect(await beside.stop('SIGINT')).toBe(0);
    expect((await first.call('GET', '/stores')).stores).toHaveLength(1);
  });

  it('signs in by a link that works once, deletes accounts whole, and refuses bad input', async () => {
    const demo = await start({});
    const emulator = (method: string, body: object) =>
      demo.request('POST', `/identitytoolkit.googleapis.com/v1/accounts:${method}?key=any`, { body });
    const email = 'kim@example.com';
    await emulator('sendOobCode', { requestType: 'EMAIL_SIGNIN', email, continueUrl: `${demo.url}/app/` });
    const link = await fetch(await demo.signInLinkFor(email), { redirect: 'manual' });
    const landing = new URL(link.headers.get('location')!);
    expect(landing.pathname).toBe('/app/');

    const signIn = () => emulator('signInWithEmailLink', { email, oobCode: landing.searchParams.get('oobCode') });
    const token = (await signIn()).body.idToken;
    expect((await signIn()).status).toBe(400);
    expect(await demo.call('GET', '/demo/links')).toEqual({ links: [] });

    await demo.call('DELETE', '/me', { token });
    expect((await emulator('lookup', { idToken: token })).body.error.message).toBe('USER_NOT_FOUND');
    expect((await demo.request('GET', '/me', { token })).status).toBe(401);

    expect((await demo.request('POST', '/demo/sign-in', { body: { email: 'kim' } })).status).toBe(422);
    for (const now of ['tomorrow', '0001-01-01T00:00:00Z', 7]) {
      expect((await demo.request('PUT', '/demo/clock', { body: { now } })).status).toBe(422);
    }
    expect((await demo.call('GET', `/stations?q=${encodeURIComponent('渋谷駅')}`)).stations).toEqual([
      { name: 'Shibuya, Shibuya, Tokyo, Japan', lat: 35.658, lon: 139.7016 },
    ]);
  });
});
