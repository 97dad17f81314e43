import { configureStore } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { HOUR_MS, MINUTE_MS, SERVER_TIME_HEADER } from '#domain/time';
import { network } from '../../../test/device/network';
import { setAppConfig } from '../../utils/services/config';
import { configFromNative } from '../../utils/services/nativeSettings';
import { selectClockOffset, storedClock } from '../clock/slice';
import { sendRequest } from './sendRequest';

const newStore = () => configureStore({ reducer: { clock: storedClock.reducer } });
let store = newStore();
const send = () =>
  sendRequest({ url: '/stores' }, { ...store, signal: new AbortController().signal } as unknown as BaseQueryApi);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  store = newStore();
  setAppConfig(
    configFromNative({ apiUrl: 'http://127.0.0.1', emulatorUrl: '', bugsnagKey: '', hasMapsKey: false }, true),
  );
});
afterEach(() => jest.useRealTimers());

test('a slow server is told from a missing connection, though a phone’s fetch gives no reason for an abort', async () => {
  network.intercept = async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
  };
  expect(await send()).toEqual({ error: { kind: 'timeout' } });
  network.online = false;
  expect(await send()).toEqual({ error: { kind: 'offline' } });
});

describe('the server’s clock', () => {
  const offset = () => selectClockOffset(store.getState());

  /** The server is this far ahead of the phone, and its reply takes this long. */
  function replyWith(leadMs: number, delayMs = 0, meanwhile = async () => {}) {
    network.intercept = async () => {
      const headers = { [SERVER_TIME_HEADER]: new Date(Date.now() + leadMs).toISOString() };
      jest.setSystemTime(Date.now() + delayMs);
      await meanwhile();
      return Response.json({}, { headers });
    };
    return send();
  }

  test('follows a prompt reply either way', async () => {
    for (const leadMs of [HOUR_MS, -5000]) {
      await replyWith(leadMs);
      expect(offset()).toBe(leadMs);
    }
  });

  test.each([
    ['came over a slow line', 8000],
    ['waited while the app was suspended', HOUR_MS],
  ])('is not set back by a reply that %s', async (_how, delayMs) => {
    await replyWith(MINUTE_MS);
    expect(await replyWith(MINUTE_MS, delayMs)).toEqual({ data: {} });
    expect(offset()).toBe(MINUTE_MS);
  });

  test('is never set by a reply that may come from the phone’s cache, only by the check that it prompts', async () => {
    const asked: string[] = [];
    const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
      const path = new URL((request as Request).url).pathname;
      asked.push(path);
      const isKept = path === '/stores';
      const time = new Date(Date.now() + (isKept ? -HOUR_MS : MINUTE_MS)).toISOString();
      return Response.json({}, { headers: { [SERVER_TIME_HEADER]: time, ...(isKept && { etag: 'W/"a"' }) } });
    });
    await send().finally(() => fetch.mockRestore());
    expect(asked).toEqual(['/stores', '/healthz']);
    expect(offset()).toBe(MINUTE_MS);
  });

  test('is not set back by a reply that a later one has overtaken', async () => {
    await replyWith(0, 0, async () => void (await replyWith(HOUR_MS)));
    expect(offset()).toBe(HOUR_MS);
  });
});
