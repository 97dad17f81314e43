import { Linking } from 'react-native';
import { SECOND_MS } from '#domain/time';
import { authSdk } from './authSdk';

export interface Account {
  uid: string;
  email: string | null;
}

export type AuthProblem = 'offline' | 'slow' | 'badEmail' | 'badLink' | 'tooMany' | 'accountGone' | 'refused';

const PROBLEMS: Record<string, AuthProblem> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'slow',
  'auth/invalid-email': 'badEmail',
  'auth/invalid-action-code': 'badLink',
  'auth/expired-action-code': 'badLink',
  'auth/too-many-requests': 'tooMany',
  'auth/quota-exceeded': 'tooMany',
  'auth/user-disabled': 'accountGone',
  'auth/user-not-found': 'accountGone',
  'auth/user-token-expired': 'accountGone',
  'auth/invalid-user-token': 'accountGone',
  'auth/no-current-user': 'accountGone',
};

export const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

export function authProblemOf(error: unknown): AuthProblem {
  return PROBLEMS[(error as { code?: string } | null)?.code ?? ''] ?? 'refused';
}

// The native SDKs wait for a minute or more on a bad line.
function inTime<Result>(call: Promise<Result>, timeoutMs = AUTH_TIMEOUT_MS): Promise<Result> {
  return new Promise((resolve, reject) => {
    const slow = Object.assign(new Error('The sign-in service did not answer'), { code: 'auth/timeout' });
    const timer = setTimeout(() => reject(slow), timeoutMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function signOut(): Promise<void> {
  // Android rejects a sign-out when nobody is signed in.
  if (authSdk.currentUser()) await authSdk.signOut();
}

export const auth = {
  /** Reports the account that was kept from the last run, or null, and then every change. */
  watch(listener: (account: Account | null) => void): () => void {
    return authSdk.onAuthStateChanged((user) => listener(user && { uid: user.uid, email: user.email }));
  },

  /** Reports the sign-in link that started the app, if any, and those that arrive while it runs. */
  watchLinks(listener: (link: string) => void): () => void {
    const receive = (url: string | null | undefined): void => {
      if (!url || !authSdk.isSignInWithEmailLink(url)) return;
      authSdk.forgetLink();
      listener(url);
    };
    void Linking.getInitialURL().then(receive);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },

  sendLink: (email: string): Promise<void> => inTime(authSdk.sendSignInLinkToEmail(email)),

  async signIn(email: string, link: string): Promise<void> {
    await inTime(authSdk.signInWithEmailLink(email, link));
  },

  /** Null when nobody is signed in. */
  async idToken({ forceRefresh = false, timeoutMs = AUTH_TIMEOUT_MS } = {}): Promise<string | null> {
    const user = authSdk.currentUser();
    return user && inTime(user.getIdToken(forceRefresh), timeoutMs);
  },

  signOut,

  /** For after the server has deleted the account, Firebase's user included, so a refusal here is the usual case. */
  async deleteUser(): Promise<void> {
    const user = authSdk.currentUser();
    if (user) await inTime(user.delete()).catch(signOut);
  },
};
