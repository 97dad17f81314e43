import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { HOUR_MS, MINUTE_MS, SERVER_TIME_HEADER } from '#domain/time';
import { network } from '../../../test/device/network';
import { setAppConfig } from '../../utils/services/config';
import { configFromNative } from '../../utils/services/nativeSettings';
import { serverClockHeard } from '../clock/slice';
import { sendRequest } from './sendRequest';

const dispatch = jest.fn();
const send = () =>
  sendRequest({ url: '/stores' }, { dispatch, signal: new AbortController().signal } as unknown as BaseQueryApi);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  dispatch.mockClear();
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

test('a reply that waited while the app was suspended does not set the clock back', async () => {
  const replyAfter = (suspendedMs: number) => async () => {
    const reply = Response.json({}, { headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } });
    jest.setSystemTime(Date.now() + suspendedMs);
    return reply;
  };
  network.intercept = replyAfter(HOUR_MS);
  expect(await send()).toEqual({ data: {} });
  expect(dispatch).not.toHaveBeenCalled();
  network.intercept = replyAfter(0);
  await send();
  expect(dispatch).toHaveBeenCalledWith(serverClockHeard(0));
});
