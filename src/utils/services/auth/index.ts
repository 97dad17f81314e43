import { Linking } from 'react-native';
import type { Language } from '#domain/languages';
import { SECOND_MS } from '#domain/time';
import { authSdk } from './authSdk';
import type { AuthSdk, AuthUser, LinkPurpose } from './authSdk.types';

export type { LinkPurpose };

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
  // The web SDK passes on a reply that it does not know under the service's own name for it.
  'auth/invalid-refresh-token': 'accountGone',
  // On Android, React Native Firebase keeps only the first two words of such a name.
  'auth/invalid-refresh': 'accountGone',
  'auth/token-expired': 'accountGone',
  'auth/user-not': 'accountGone',
};

export const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

const codeOf = (error: unknown): string => (error as { code?: string } | null)?.code ?? '';

const authError = (code: string): Error => Object.assign(new Error(code), { code });

export const authProblemOf = (error: unknown): AuthProblem => PROBLEMS[codeOf(error)] ?? 'refused';

// The native SDKs wait for a minute or more on a bad line.
function inTime<Result>(call: Promise<Result>, timeoutMs = AUTH_TIMEOUT_MS): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(authError('auth/timeout')), timeoutMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Work begun for one account must never act as the next. */
function userWith(uid: string): AuthUser | null {
  const user = authSdk.currentUser();
  return user?.uid === uid ? user : null;
}

async function tokenOf(uid: string, forceRefresh: boolean, timeoutMs?: number): Promise<string> {
  const token = await inTime(userWith(uid)?.getIdToken(forceRefresh) ?? Promise.resolve(null), timeoutMs);
  // The native SDKs answer for whoever is signed in by the time that the call reaches them.
  if (token === null || !userWith(uid)) throw authError('auth/no-current-user');
  return token;
}

async function signOut(uid: string): Promise<void> {
  if (userWith(uid)) await authSdk.signOut();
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

  sendLink: (email: string, language: Language, purpose: LinkPurpose): Promise<void> =>
    inTime(authSdk.sendSignInLinkToEmail(email, language, purpose)),

  /** Firebase makes a user for an address that has none. */
  signIn: (email: string, link: string): ReturnType<AuthSdk['signInWithEmailLink']> =>
    inTime(authSdk.signInWithEmailLink(email, link)),

  idToken: (uid: string, timeoutMs?: number): Promise<string> => tokenOf(uid, false, timeoutMs),

  /**
   * For after the server has refused the token. iOS reports a refresh token that is no longer valid only as an internal
   * error, which together with that refusal is taken to mean that the account is gone.
   */
  replaceRefusedToken: (uid: string): Promise<string> =>
    tokenOf(uid, true).catch((error: unknown) => {
      throw codeOf(error) === 'auth/internal-error' ? authError('auth/invalid-refresh-token') : error;
    }),

  signOut,

  /** For after the server has deleted the account, Firebase's user included, so a refusal here is the usual case. */
  async deleteUser(uid: string): Promise<void> {
    const user = userWith(uid);
    if (user) await inTime(user.delete()).catch(() => signOut(uid));
  },
};
