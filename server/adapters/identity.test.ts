import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { authOnLoopback, KeyServer } from '../testing/keyServer.ts';
import { firebaseIdentity } from './identity.ts';
import { Outage } from './outage.ts';

const SOCKET_DEADLINE_MS = 1000;

it('keeps one socket to a key server that hangs, closes it, and recovers', async () => {
  const keys = await KeyServer.start();
  const silent: Socket[] = [];
  let isHanging = true;
  const front = createServer((socket) => {
    socket.on('error', () => {});
    if (isHanging) silent.push(socket.resume());
    else socket.pipe(connect(keys.port, '127.0.0.1')).pipe(socket);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const firebase = authOnLoopback((front.address() as AddressInfo).port, SOCKET_DEADLINE_MS);
  onTestFinished(async () => void (await Promise.all([firebase.close(), keys.close(), front.close()])));
  const identity = firebaseIdentity(firebase.auth);
  const tokens = await Promise.all(Array.from({ length: 20 }, (_, n) => keys.tokenFor(`c${n}@example.com`)));

  const checks = Promise.all(tokens.map((token) => identity.verify(token).catch((error) => error)));
  await vi.waitUntil(() => silent.length > 0);
  isHanging = false;
  const [first, ...others] = await checks;

  expect(first).toBeInstanceOf(Outage);
  expect(others.map(({ verifiedEmail }) => verifiedEmail)).toEqual(others.map((_, n) => `c${n + 1}@example.com`));
  expect(silent).toHaveLength(1);
  await vi.waitUntil(() => silent[0]!.destroyed);
});
