import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

function subscribable<Listener>() {
  const listeners = new Set<Listener>();
  const add = (_event: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  return { add: add as any, all: () => [...listeners] };
}

const stateListeners = subscribable<(state: string) => void>();
const linkListeners = subscribable<(event: { url: string }) => void>();
const backListeners = subscribable<() => boolean | null | undefined>();

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => stateListeners.all().forEach((listener) => listener(state)));
}

/** The operating system around the app. */
export const system = {
  /** The link that starts the app, for the next launch. */
  initialUrl: null as string | null,
  openedUrls: [] as string[],
  settingsOpened: 0,
  reduceMotion: false,
  toBackground: () => setAppState('background'),
  toForeground: () => setAppState('active'),
  openLink: (url: string) => act(async () => linkListeners.all().forEach((listener) => listener({ url }))),
  /** Android's back button. The newest listener has the first say. */
  pressBack: () => act(async () => backListeners.all().findLast((listener) => listener())),
};

AppState.addEventListener = stateListeners.add;
BackHandler.addEventListener = backListeners.add;
Linking.addEventListener = linkListeners.add;
Linking.getInitialURL = async () => system.initialUrl;
Linking.openURL = async (url) => void system.openedUrls.push(url);
Linking.openSettings = async () => void system.settingsOpened++;
AccessibilityInfo.isReduceMotionEnabled = async () => system.reduceMotion;

beforeEach(() => {
  AppState.currentState = 'active';
  Object.assign(system, { initialUrl: null, openedUrls: [], settingsOpened: 0, reduceMotion: false });
});
