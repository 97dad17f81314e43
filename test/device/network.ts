import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

type Interceptor = (request: Request, send: () => Promise<Response>) => Promise<Response>;

const realFetch = globalThis.fetch;
let testsEnded = 0;

/** An app ends with its test. If it still got its replies, it would act on the next test's device. */
function fetchForThisTest(request: Request): Promise<Response> {
  const sentIn = testsEnded;
  return realFetch(request).finally(() => sentIn !== testsEnded && new Promise(() => undefined));
}

/** The phone's radio. */
export const network = {
  online: true,
  /** Each request that the app made, as "GET /stores?x=1". */
  requests: [] as string[],
  /** Stands between the app and the server, to delay, lose or replace a reply. */
  intercept: undefined as Interceptor | undefined,
  async setOnline(online: boolean) {
    network.online = online;
    await act(async () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state()));
  },
};

const state = () => ({ type: network.online ? 'wifi' : 'none', isConnected: network.online, details: {} });

NativeModules.RNCNetInfo = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => state(),
};

globalThis.fetch = async (input, init) => {
  const request = new Request(input, init);
  const { hostname, pathname, search } = new URL(request.url);
  if (!['127.0.0.1', 'localhost'].includes(hostname)) throw new Error(`The app tried to reach ${hostname}`);
  if (!network.online) throw new TypeError('Network request failed');
  if (pathname === '/healthz') return fetchForThisTest(request);
  network.requests.push(`${request.method} ${pathname}${search}`);
  const send = () => fetchForThisTest(request.clone());
  return network.intercept ? network.intercept(request, send) : send();
};

afterEach(() => void testsEnded++);

beforeEach(() => {
  Object.assign(network, { online: true, requests: [], intercept: undefined });
});
