import type { Language } from '#domain/languages';

export interface AuthUser {
  uid: string;
  email: string | null;
  getIdToken(forceRefresh: boolean): Promise<string>;
  delete(): Promise<void>;
}

/** Where a link leads in a browser. The phone app deletes an account from Me, and so only ever signs in. */
export type LinkPurpose = 'signIn' | 'deletion';

/** The calls of Firebase Authentication that the app makes. Failures carry Firebase's `auth/…` codes. */
export interface AuthSdk {
  currentUser(): AuthUser | null;
  onAuthStateChanged(listener: (user: AuthUser | null) => void): () => void;
  sendSignInLinkToEmail(email: string, language: Language, purpose: LinkPurpose): Promise<void>;
  isSignInWithEmailLink(url: string): boolean;
  signInWithEmailLink(email: string, link: string): Promise<{ uid: string; isNew: boolean }>;
  signOut(): Promise<void>;
  /** Keeps a link that has been taken in from being delivered again. */
  forgetLink(): void;
}
