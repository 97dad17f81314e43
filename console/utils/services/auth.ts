import { FirebaseError, initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import type { ClientConfig } from '#domain/api/clientConfig';
import { currentWords } from '../strings';

// Firebase stores a session under its app's name, so the customer app on this origin keeps its own.
const FIREBASE_APP_NAME = 'console';
const ADDRESS_KEY = 'console.signInAddress';

export type SignInProblem = 'network' | 'badLink' | 'wrongAddress' | 'tooMany' | 'disabled' | 'refused';

export interface Auth {
  watch(listener: (email: string | null) => void): void;
  /** Null once the sign-in has ended. Rejects when Firebase cannot be reached. */
  getToken(forceRefresh: boolean): Promise<string | null>;
  sendLink(email: string, continueUrl: string): Promise<void>;
  isLink(url: string): boolean;
  /** The address that this browser last asked a link for. It is never taken from the link. */
  addressAwaitingLink(): string | null;
  completeSignIn(email: string, link: string): Promise<void>;
  signOut(): Promise<void>;
}

const PROBLEMS: Record<string, SignInProblem> = {
  'auth/network-request-failed': 'network',
  'auth/invalid-action-code': 'badLink',
  'auth/expired-action-code': 'badLink',
  'auth/invalid-email': 'wrongAddress',
  'auth/quota-exceeded': 'tooMany',
  'auth/too-many-requests': 'tooMany',
  'auth/user-disabled': 'disabled',
};

export function signInProblemOf(error: unknown): SignInProblem {
  return (error instanceof FirebaseError && PROBLEMS[error.code]) || 'refused';
}

/** A page's own query, without what Firebase added to make it a sign-in link. */
export function withoutLinkParams(search: string): string {
  const params = new URLSearchParams(search);
  for (const name of ['mode', 'oobCode', 'apiKey', 'lang', 'continueUrl']) params.delete(name);
  return params.toString();
}

export function createAuth({ firebase, emulators }: ClientConfig): Auth {
  const auth = initializeAuth(initializeApp(firebase, FIREBASE_APP_NAME), { persistence: browserLocalPersistence });
  if (emulators) connectAuthEmulator(auth, emulators.authUrl, { disableWarnings: true });

  return {
    watch: (listener) => onAuthStateChanged(auth, (user) => listener(user?.email ?? null)),
    async getToken(forceRefresh) {
      try {
        return (await auth.currentUser?.getIdToken(forceRefresh)) ?? null;
      } catch (error) {
        // Firebase signs the user out itself when their refresh token is no longer good.
        if (auth.currentUser) throw error;
        return null;
      }
    },
    async sendLink(email, continueUrl) {
      auth.languageCode = currentWords().language;
      await sendSignInLinkToEmail(auth, email, { url: continueUrl, handleCodeInApp: true });
      localStorage.setItem(ADDRESS_KEY, email);
    },
    isLink: (url) => isSignInWithEmailLink(auth, url),
    addressAwaitingLink: () => localStorage.getItem(ADDRESS_KEY),
    async completeSignIn(email, link) {
      await signInWithEmailLink(auth, email, link);
      localStorage.removeItem(ADDRESS_KEY);
    },
    signOut: () => signOut(auth),
  };
}
