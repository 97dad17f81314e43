import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { App, startApp } from '../../App';
import type { AppStore } from '../../src/store/createAppStore';
import { configFromNative, type NativeSettings } from '../../src/utils/services/nativeSettings';
import { BUILT_SERVER, startDemo, type Demo, type DemoOptions } from '../demo';
import { network } from '../device/network';
import { system } from '../device/system';

let demo: Demo | undefined;
let running: AppStore['store'];

/** The file's server, for fakes that stand in for a native SDK which talks to it. */
export const currentDemo = () => demo;

/**
 * Waits for something outside the app, such as the server or a file, while the app's own replies and timers go on
 * arriving. It tells React so in the way that `waitFor` does, since `act` would hold back their rendering.
 */
export async function meanwhile<Result>(work: Promise<Result>): Promise<Result> {
  if (!globalThis.IS_REACT_ACT_ENVIRONMENT) return work;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    return await work;
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  }
}

/** Every call waits as `meanwhile` does. */
function besideApp(server: Demo): Demo {
  const waiting =
    (method: (...args: unknown[]) => unknown) =>
    (...args: unknown[]) => {
      const result = method(...args);
      return result instanceof Promise ? meanwhile(result) : result;
    };
  return mapValues(server, (member) => (typeof member === 'function' ? waiting(member) : member)) as Demo;
}

/** Starts one real server for the test file. Without it, the phone is offline. */
export function withDemo(options: DemoOptions = { empty: true }): () => Demo {
  beforeAll(async () => void (demo = besideApp(await startDemo({ script: BUILT_SERVER, ...options }))), 180_000);
  afterAll(() => demo?.stop());
  return () => demo!;
}

/** A cold start, which does not wait for stored state. The device keeps what an earlier launch left on it. */
export async function startPhone(
  settings: Partial<NativeSettings> = {},
  firstDraw?: Promise<void>,
): Promise<AppStore['store']> {
  if (!demo) network.online = false;
  const apiUrl = demo?.url ?? 'http://127.0.0.1';
  const app = startApp(
    configFromNative({ apiUrl, emulatorUrl: '', bugsnagKey: '', hasMapsKey: true, ...settings }, true),
  );
  running = app.store;
  const run: AppStore['run'] = (onReady) => app.run(firstDraw ? () => void firstDraw.then(onReady) : onReady);
  render(<App {...app} run={run} />);
  await act(async () => undefined);
  return app.store;
}

/** A cold start, up to the first screen. */
export async function launchApp(settings?: Partial<NativeSettings>): Promise<AppStore['store']> {
  const store = await startPhone(settings);
  await screen.findByRole('tab', { name: 'Chart', includeHiddenElements: true });
  return store;
}

/** The app does not repeat a query that is on its way, so one would stand in for the next that a test means to cause. */
export async function untilAnswered() {
  const isAsking = () => Object.values(running.getState().api.queries).some((query) => query?.status === 'pending');
  if (!isAsking()) return;
  let stop = () => {};
  await meanwhile(new Promise<void>((resolve) => (stop = running.subscribe(() => isAsking() || resolve()))));
  stop();
}

/** Sends the app to the background and ends it, as a phone does. */
export async function quitApp() {
  await system.toBackground();
  screen.unmount();
  await system.toForeground();
}

export async function restartApp(settings?: Partial<NativeSettings>) {
  await quitApp();
  return launchApp(settings);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  // A handler's promise is not awaited, since it may be waiting for the answer to a question.
  await act(async () => void fireEvent.press(control));
}

export const openTab = (name: string) => press(name, 'tab');

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks an option in the select box with this label. */
export async function choose(label: string, option: string | RegExp) {
  await press(new RegExp(`^${label}, `));
  await press(option, 'radio');
}
