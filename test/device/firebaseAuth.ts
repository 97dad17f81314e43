import { NativeModules } from 'react-native';
import { emitFirebaseEvent, FIREBASE_OPTIONS } from '../app/firebaseApp';
import { send } from '../demo/http';
import { network } from './network';

interface Session {
  uid: string;
  email: string;
  idToken: string;
  refreshToken: string;
}

type Method =
  'setLanguageCode' | 'sendSignInLinkToEmail' | 'signInWithEmailLink' | 'getIdToken' | 'deleteUser' | 'signOut';

/** Firebase's native sign-in SDK. It speaks to the demo's Auth emulator, so the real server accepts its tokens. */
export const nativeAuth = {
  /** What the SDK keeps in the keychain. */
  session: null as Session | null,
  /** Each call's name and arguments, without the app's name. */
  calls: [] as [Method, ...unknown[]][],
  /** A code makes the method fail with it. A promise holds the method until it resolves. */
  trouble: {} as Partial<Record<Method, string | Promise<unknown>>>,
  callsTo: (method: Method) => nativeAuth.calls.filter(([name]) => name === method).map(([, ...args]) => args),
};

const CODES: Record<string, string> = {
  INVALID_EMAIL: 'invalid-email',
  INVALID_OOB_CODE: 'invalid-action-code',
  USER_NOT_FOUND: 'user-not-found',
  // What React Native Firebase makes of it on Android.
  INVALID_REFRESH_TOKEN: 'invalid-refresh',
};

const failure = (code: string) => Object.assign(new Error(code), { userInfo: { code, message: code } });

async function callEmulator(path: string, body: object) {
  if (!network.online) throw failure('network-request-failed');
  const { url } = require('../app').currentDemo();
  const reply = await send(`${url}/${path}?key=${FIREBASE_OPTIONS.apiKey}`, 'POST', { body });
  if (reply.status !== 200) throw failure(CODES[reply.body.error.message.split(' ')[0]] ?? 'unknown');
  return reply.body;
}

const accounts = (action: string, body: object) =>
  callEmulator(`identitytoolkit.googleapis.com/v1/accounts:${action}`, body);

const nativeUser = () => nativeAuth.session && { uid: nativeAuth.session.uid, email: nativeAuth.session.email };

export function setNativeSession(session: Session | null) {
  nativeAuth.session = session;
  emitFirebaseEvent('auth_state_changed', { appName: '[DEFAULT]', user: nativeUser() });
}

function currentSession(): Session {
  if (!nativeAuth.session) throw failure('no-current-user');
  return nativeAuth.session;
}

/** A Hosting link carries the action's own link in its `link` parameter. */
function actionOf(link: string) {
  const query = new URL(link).searchParams;
  return query.has('link') ? new URL(query.get('link')!).searchParams : query;
}

const methods: Record<Method, (...args: any[]) => Promise<unknown>> = {
  setLanguageCode: async () => undefined,

  sendSignInLinkToEmail: (email, { url, handleCodeInApp }) =>
    accounts('sendOobCode', {
      requestType: 'EMAIL_SIGNIN',
      email,
      continueUrl: url,
      canHandleCodeInApp: handleCodeInApp,
    }),

  async signInWithEmailLink(email, link) {
    const reply = await accounts('signInWithEmailLink', { email, oobCode: actionOf(link).get('oobCode') });
    setNativeSession({ uid: reply.localId, ...reply });
    return { user: nativeUser(), additionalUserInfo: { isNewUser: reply.isNewUser } };
  },

  async getIdToken(forceRefresh) {
    const session = currentSession();
    if (forceRefresh) {
      const body = { grant_type: 'refresh_token', refresh_token: session.refreshToken };
      session.idToken = (await callEmulator('securetoken.googleapis.com/v1/token', body)).id_token;
    }
    return session.idToken;
  },

  async deleteUser() {
    await accounts('delete', { idToken: currentSession().idToken });
    setNativeSession(null);
  },

  async signOut() {
    currentSession();
    setNativeSession(null);
  },
};

const recorded = Object.entries(methods).map(([name, method]) => [
  name,
  async (_appName: string, ...args: unknown[]) => {
    nativeAuth.calls.push([name as Method, ...args]);
    const trouble = nativeAuth.trouble[name as Method];
    if (typeof trouble === 'string') throw failure(trouble);
    await trouble;
    return method(...args);
  },
]);

NativeModules.NativeRNFBTurboAuth = {
  ...Object.fromEntries(recorded),
  getConstants: () => ({ APP_LANGUAGE: {}, APP_USER: {} }),
  addAuthStateListener: () => void Promise.resolve().then(() => setNativeSession(nativeAuth.session)),
  addIdTokenListener: () => undefined,
  configureAuthDomain: async () => undefined,
  useEmulator: () => undefined,
  isSignInWithEmailLink: (_appName: string, link: string) =>
    actionOf(link).get('mode') === 'signIn' && actionOf(link).has('oobCode'),
};

beforeEach(() => {
  Object.assign(nativeAuth, { calls: [], trouble: {} });
  setNativeSession(null);
});
