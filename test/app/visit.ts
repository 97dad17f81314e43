import { act, screen, waitFor } from '@testing-library/react-native';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import { currentDemo, launchApp, openTab, press, type, untilAnswered } from '.';
import { FIND_OUT_AFTER_MS } from '../../src/store/visits/followTickets';
import { newBarcode } from '../demo';
import { network } from '../device/network';
import { system } from '../device/system';
import { camera } from '../device/visionCamera';

let customers = 0;

export const newEmail = () => `customer${++customers}@example.com`;

/** The link as a phone gets it: the emailed one inside a Hosting link. */
export async function linkFor(email: string) {
  const action = await currentDemo()!.signInLinkFor(email);
  return `https://demo-haircut-salon.firebaseapp.com/__/auth/links?link=${encodeURIComponent(action)}`;
}

export async function askForLink(email: string) {
  await openTab('Survey');
  await press('Sign in');
  await type('Email address', email);
  await press('Email me a link');
  await screen.findByText('Check your email');
  return linkFor(email);
}

export const seeSignedIn = () => screen.findByRole('button', { name: 'Stamp sheet' });

/** Signs in through the screens, and ends on Survey home. */
export async function signIn(email = newEmail()) {
  await system.openLink(await askForLink(email));
  await seeSignedIn();
  return email;
}

/** Starts the app as a new customer. `api` calls the server as that customer. */
export async function launchSignedIn(email = newEmail()) {
  const demo = currentDemo()!;
  const store = await launchApp();
  await signIn(email);
  const token = await demo.signIn(email);
  const api = (method: string, path: string, body?: object) => demo.call(method, path, { token, body });
  await waitFor(() => expect(store.getState().visits.sheet).not.toBeNull());
  await untilAnswered();
  return { email, store, api };
}

export async function showToCamera(...frames: string[]) {
  await waitFor(() => expect(camera.isRunning).toBe(true));
  await act(async () => frames.forEach((text) => camera.showBarcodes([text])));
}

/** From Survey home, up to the server's answer. */
export async function scan(barcode: string) {
  await press('Scan ticket');
  await showToCamera(barcode);
  await press('Add ticket');
}

export async function comeBackToApp() {
  await untilAnswered();
  await system.toBackground();
  await system.toForeground();
}

/** Scans a new ticket, and lets an hour pass on the server. */
export async function openSurvey(store: { code: string; timeZone: string }) {
  await scan(await newBarcode(currentDemo()!, store));
  await screen.findByRole('timer');
  await currentDemo()!.advanceClock(SURVEY_OPENS_AFTER_MS + 3000);
  await comeBackToApp();
  await press(/^Start survey/);
}

/** Taps a face on each question, starting with the one of this number. */
export async function tapFaces(scores: number[], first = 1) {
  for (const [index, score] of scores.entries()) {
    await screen.findByText(`Question ${first + index} of 5`);
    await press(new RegExp(`, ${score} of 5$`), 'radio');
  }
}

export const requestsTo = (request: string) => network.requests.filter((sent) => sent === request);

const realSetTimeout = globalThis.setTimeout;

/**
 * The app never hears a reply to the next such request. The wait after which the app asks by itself ends only through
 * the function that this gives, however slowly the test runs.
 */
function lose(method: string, path: RegExp, arrives: boolean) {
  let findOut = () => {};
  // Not a spy, which the library would take for fake timers.
  globalThis.setTimeout = ((callback: () => void, delay: number, ...rest: unknown[]) => {
    if (delay !== FIND_OUT_AFTER_MS) return realSetTimeout(callback, delay, ...rest);
    findOut = callback;
    return realSetTimeout(() => undefined, delay);
  }) as typeof setTimeout;
  network.intercept = async (request, send) => {
    if (request.method !== method || !path.test(request.url)) return send();
    if (arrives) await send();
    network.intercept = undefined;
    throw new TypeError('Network request failed');
  };
  return () => act(async () => findOut());
}

export const loseNextReply = (method: string, path: RegExp) => lose(method, path, true);
export const loseNextRequest = (method: string, path: RegExp) => lose(method, path, false);

export const refusal = (status: number, code: string, message = code) =>
  Response.json({ error: { code, message } }, { status });

const realNow = Date.now;

/** It runs on from there, until the test ends. */
export function setPhoneClock(to: number | Date) {
  const leadMs = Number(to) - realNow();
  Date.now = () => realNow() + leadMs;
}

afterEach(() => {
  Date.now = realNow;
  globalThis.setTimeout = realSetTimeout;
});
