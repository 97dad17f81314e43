import { setImmediate as nextTurn } from 'node:timers/promises';
import { startApp } from '../../App';
import type { AppStore } from '../../src/store/createAppStore';
import { finishSignIn, sendSignInLink } from '../../src/store/session/signInThunks';
import { configFromNative } from '../../src/utils/services/nativeSettings';
import type { Demo } from '../demo';
import { storage } from '../device/asyncStorage';
import { setNativeSession } from '../device/firebaseAuth';
import { network } from '../device/network';
import { system } from '../device/system';
import { linkFor } from './visit';

export const LINES = ['works', 'is down', 'loses requests', 'loses replies', 'is slow'] as const;
export type Line = (typeof LINES)[number];

const QUIET_TURNS = 8;

const emailIn = (request: Request): string | undefined => {
  const claims = request.headers.get('authorization')?.split('.')[1];
  return claims && JSON.parse(Buffer.from(claims, 'base64url').toString()).email;
};

/** The app's real store and background tasks with no screens, on a line that can be made to misbehave. */
export class HeadlessPhone {
  store!: AppStore['store'];
  /** Each write that reached the server, and whose token it bore. */
  readonly writes: { email: string | undefined; body: string }[] = [];
  private line: Line = 'works';
  private underWay = 0;
  private held: (() => void)[] = [];
  private stop!: () => void;

  private constructor(private readonly demo: Demo) {}

  static async start(demo: Demo) {
    const phone = new HeadlessPhone(demo);
    network.intercept = (request, send) => phone.carry(request, send);
    await phone.launch();
    return phone;
  }

  /** Does something over such a line. A slow line's replies arrive only after the next thing has been done. */
  async over(line: Line, work: () => Promise<unknown>) {
    const late = this.held;
    this.held = [];
    this.line = line;
    if (network.online === (line === 'is down')) await network.setOnline(line !== 'is down');
    await work();
    await this.settle();
    late.forEach((release) => release());
    await this.settle();
  }

  /** For a step that itself waits for replies. */
  async releaseReplies() {
    if (this.line === 'is slow') this.line = 'works';
    this.held.splice(0).forEach((release) => release());
  }

  async settle() {
    for (let quiet = 0; quiet < QUIET_TURNS; quiet = this.underWay > 0 ? 0 : quiet + 1) await nextTurn();
  }

  /** By the emailed link, also over another account. Nothing happens while the line is down. */
  async signIn(email: string) {
    if (!(await this.store.dispatch(sendSignInLink(email)))) return;
    await system.openLink(await linkFor(email));
    await this.store.dispatch(finishSignIn(email));
    while (this.store.getState().session.verifying) await nextTurn();
  }

  async restart() {
    await this.quit();
    await this.launch();
  }

  async discard() {
    await this.quit();
    await network.setOnline(true);
    storage.rows.clear();
    setNativeSession(null);
  }

  private async launch() {
    const settings = { apiUrl: this.demo.url, emulatorUrl: '', bugsnagKey: '', hasMapsKey: false };
    const { store, run } = startApp(configFromNative(settings, true));
    this.store = store;
    await new Promise<void>((ready) => (this.stop = run(ready)));
    while (store.getState().session.account === undefined) await nextTurn();
  }

  private async quit() {
    await system.toBackground();
    await this.settle();
    this.stop();
    await system.toForeground();
  }

  private async carry(request: Request, send: () => Promise<Response>) {
    const { line, store } = this;
    if (line === 'loses requests') throw new TypeError('Network request failed');
    this.underWay++;
    if (request.method !== 'GET') {
      this.writes.push({ email: emailIn(request), body: request.url + (await request.clone().text()) });
    }
    const reply = await send()
      .then(async (sent) => new Response((await sent.text()) || null, sent))
      .finally(() => this.underWay--);
    if (line === 'loses replies') throw new TypeError('Network request failed');
    if (line === 'is slow') await new Promise<void>((release) => this.held.push(release));
    // An app that has been ended hears nothing.
    return store === this.store ? reply : new Promise<never>(() => undefined);
  }
}
